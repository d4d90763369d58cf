import type { ViewProps } from 'react-native';

/** For a View that, with all that it holds, lets every touch through. */
export const UNTOUCHABLE: ViewProps = { pointerEvents: 'none' };
