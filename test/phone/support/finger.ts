import { act, type screen } from '@testing-library/react-native';
import { wait } from './app';

type Control = ReturnType<typeof screen.getByRole>;
export type Point = { x: number; y: number };

/** Jest lays nothing out, so a test says where each touch lands. */
export const SPOT: Point = { x: 200, y: 700 };

function send(control: Control, handler: `onResponder${'Grant' | 'Move' | 'Release'}`, { x, y }: Point): void {
  const touch = { pageX: x, pageY: y, timestamp: Date.now() };
  const nativeEvent = { ...touch, touches: [touch], changedTouches: [touch] };
  act(() => control.props[handler]({ nativeEvent, persist() {}, currentTarget: { measure() {} } }));
}

/** Puts a finger on the control, as a phone reports it. Returns the function that lifts it. */
export function hold(control: Control, point = SPOT): () => void {
  send(control, 'onResponderGrant', point);
  return () => send(control, 'onResponderRelease', point);
}

export const slideTo = (control: Control, point: Point): void => send(control, 'onResponderMove', point);

/** A tap of 50 ms and a pause of 100, so that the next one comes 150 ms after this one. */
export async function tapAt(control: Control, point = SPOT): Promise<void> {
  const lift = hold(control, point);
  await wait(50);
  lift();
  await wait(50);
  await wait(50);
}
