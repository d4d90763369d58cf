import { act, type screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
// From the source, as Swipeable is. The compiled copy would not know its gestures.
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';
import { getAnimatedStyle, measure, type MeasuredDimensions } from 'react-native-reanimated';
import { wait } from './app';
import { ancestorsOf } from './drawing';
import { hold } from './finger';

type Row = ReturnType<typeof screen.getByRole>;

const ACTION_WIDTH = 80;

/** Drags the row sideways through Swipeable's own pan gesture. */
export async function swipe(row: Row, translationX: number): Promise<void> {
  let detector = row;
  while (detector.props.gesture?.handlerName !== 'PanGestureHandler') detector = detector.parent!;
  let swipeable = detector;
  while (!swipeable.props.onSwipeableWillOpen) swipeable = swipeable.parent!;

  // Jest lays nothing out. Swipeable asks where its left actions end and begin, and where its right ones begin.
  const { renderLeftActions, renderRightActions } = swipeable.props;
  for (const pageX of [renderLeftActions ? ACTION_WIDTH : 0, 0, renderRightActions ? -ACTION_WIDTH : 0]) {
    jest.mocked(measure).mockReturnValueOnce({ pageX } as MeasuredDimensions);
  }

  const lift = hold(row);
  const moves = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END].map((state) => ({
    state,
    translationX,
    velocityX: 0,
  }));
  await act(async () => fireGestureHandler(detector.props.gesture, moves));
  await wait(50);
  lift();
  await wait(50);
}

/** How far the row stands from its place. */
export function slideOf(row: Row): number {
  const sliding = ancestorsOf(row).find(({ props }) => props.jestAnimatedStyle)!;
  return getAnimatedStyle(sliding).transform[0].translateX;
}
