import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../../App';
import { microphone } from './fakeNativeStream';
import { system } from './fakeSystem';
import { forgetState } from './stores';

export const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch(): Promise<void> {
  forgetState();
  render(<App />);
  await wait(100);
}

export async function quit(): Promise<void> {
  screen.unmount();
  await wait(500);
}

export async function moveApp(state: 'active' | 'background'): Promise<void> {
  act(() => system.moveTo(state));
  await wait(500);
}

export const button = (name: string | RegExp) => screen.getByRole('button', { name });

export async function tap(name: string | RegExp, role: 'button' | 'tab' | 'link' = 'button'): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  // In two steps, since effects run when a step ends and may set timers of their own.
  await wait(50);
  await wait(50);
}

export const openTab = (name: string) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');

export const RANGE_CHIP = /^(Your|Starting) range, /;

export async function choosePreset(edges: string): Promise<void> {
  for (const name of [RANGE_CHIP, `${edges} Hz`, 'Done']) await tap(name);
  // The sheet hides the screen from queries until it has slid away.
  await wait(300);
}

/** The dialog is drawn last, so its button comes after the screen's own of the same name. */
export const dialogButton = (name: string) => screen.getAllByRole('button', { name }).at(-1)!;

export async function confirm(name: string): Promise<void> {
  fireEvent.press(dialogButton(name));
  await wait(50);
  await wait(50);
}

export const sessionRows = () => screen.queryAllByRole('button', { name: /, median \d+ Hz/ });

/** Plays the sound into the microphone, and returns when it ends. */
export async function play(samples: Float32Array): Promise<void> {
  microphone.queue(samples);
  await wait(samples.length / 16);
}

export async function startReading(): Promise<void> {
  await openTab('Read');
  await tap('Start');
}

export async function read(samples: Float32Array): Promise<void> {
  await startReading();
  await play(samples);
  await tap('Stop');
}

/** Jest lays nothing out, so charts are given a size by hand. */
export function layOutChart(description: RegExp): void {
  fireEvent(screen.getByRole('img', { name: description }), 'layout', {
    nativeEvent: { layout: { width: 320, height: 216 } },
  });
}

type Shown = ReturnType<typeof screen.getByRole> | string;

export const textOf = (shown: Shown): string =>
  typeof shown === 'string' ? shown : shown.children.map(textOf).join('');

export const pathData = (testID: string): string[] => screen.queryAllByTestId(testID).map((path) => path.props.d);

/** Every test must leave the microphone closed, never having opened it twice. */
afterEach(async () => {
  // The testing library has unmounted the app by now.
  await jest.advanceTimersByTimeAsync(500);
  expect(console.error).not.toHaveBeenCalled();
  expect(microphone.readers).toBe(0);
  expect(microphone.mostReaders).toBeLessThanOrEqual(1);
});
