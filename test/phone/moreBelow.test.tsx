import { fireEvent, screen } from '@testing-library/react-native';
import { launch } from './support/app';

const cue = () => screen.queryByText('More below', { includeHiddenElements: true });

test('pulling down a screen that fits, as iOS allows, shows no cue for more below', async () => {
  await launch();
  const body = screen.getByTestId('body');
  fireEvent(body, 'layout', { nativeEvent: { layout: { height: 500 } } });
  fireEvent(body, 'contentSizeChange', 360, 600);
  expect(cue()).toBeOnTheScreen();

  fireEvent(body, 'contentSizeChange', 360, 500);
  fireEvent.scroll(body, { nativeEvent: { contentOffset: { y: -80 } } });
  expect(cue()).toBeNull();
});
