import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const JEST_WINDOW = Dimensions.get('window');

/** For one test. Jest's phone otherwise has text of twice the usual size. */
export const setSystemTextSize = (fontScale: number) =>
  act(() => Dimensions.set({ window: { ...JEST_WINDOW, fontScale } }));

afterEach(() => setSystemTextSize(JEST_WINDOW.fontScale));
