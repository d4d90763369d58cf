import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { session, settings } from '../support/sessions';
import { button, launch, openTab, RANGE_CHIP, tap, textOf, wait } from './support/app';
import { ancestorsOf, shapesIn } from './support/drawing';
import { storage } from './support/fakeStorage';
import { hold, slideTo, SPOT } from './support/finger';
import { said } from './support/speech';

const edge = (name: string) => parseInt(screen.getByTestId(`range-${name}`).props.children);

async function pass(ms: number): Promise<void> {
  for (let passed = 0; passed < ms; passed += 50) await wait(50);
}

beforeEach(async () => {
  storage.put('sessions', [session()]);
  await launch();
  await openTab('Progress');
  await tap(RANGE_CHIP);
});

test('taps lightly on a step and on Done, and leaves saved sessions as they were', async () => {
  await tap('High edge, plus 5 Hz');
  await tap('Done');
  expect(impactAsync).toHaveBeenCalledTimes(2);
  expect(storage.parsed('settings')).toEqual({ ...settings(145, 205), micPromptShown: false, rangeChosen: true });
  expect(storage.parsed('sessions')).toEqual([session()]);
});

test('each row names its edge and its note, and its minus and plus move that edge by 5 Hz', async () => {
  const strokesOf = (name: string) => shapesIn(button(name), 'Path')[0].props.d.match(/M/g).length;
  for (const [edge, hz, note, noteBelow] of [
    ['Low', 145, 'D3', 'C#3'],
    ['High', 200, 'G3', 'G3'],
  ] as const) {
    const [minus, plus] = [`${edge} edge, minus 5 Hz`, `${edge} edge, plus 5 Hz`];
    const [, row] = ancestorsOf(button(minus));
    expect([minus, plus].map(strokesOf)).toEqual([1, 2]);
    await tap(minus);
    expect(row).toHaveTextContent(`${edge}${hz - 5} Hz${noteBelow}`);
    await tap(plus);
    expect(row).toHaveTextContent(`${edge}${hz} Hz${note}`);
  }
});

test('steps for as long as plus is held, stops at a limit, and says only where it ended', async () => {
  const lift = hold(button('High edge, plus 5 Hz'));
  await pass(300);
  expect(edge('highHz')).toBe(200);
  await pass(2050);
  lift();
  await pass(500);
  expect(edge('highHz')).toBe(300);

  hold(button('Low edge, plus 5 Hz'));
  await pass(4000);
  expect(edge('lowHz')).toBe(290);
  await tap('High edge, plus 5 Hz');
  await pass(500);
  expect(edge('lowHz')).toBe(290);
  expect(said()).toEqual(['300 Hz, D4', '290 Hz, D4', '305 Hz, D sharp 4']);
});

test('goes on stepping under a finger that wobbles, and stops when it slides off', async () => {
  const minus = button('Low edge, minus 5 Hz');
  hold(minus);
  await pass(500);
  slideTo(minus, { ...SPOT, x: SPOT.x + 12 });
  await pass(200);
  slideTo(minus, { ...SPOT, x: SPOT.x + 60 });
  await pass(1000);
  expect(edge('lowHz')).toBe(125);
});

test('says what a range is for, offers three presets as bare numbers, and says which is chosen', async () => {
  const chosen = () => screen.queryAllByRole('button', { name: /^\d+–\d+ Hz$/, selected: true });
  expect(screen.getByText(/^A range is the pitch you choose/)).toBeOnTheScreen();
  const presets = screen.getAllByRole('button', { name: /^\d+–\d+ Hz$/ });
  expect(presets.map(textOf)).toEqual(['85–155', '145–200', '165–255']);
  await tap('85–155 Hz');
  expect(chosen().map(({ props }) => props.accessibilityLabel)).toEqual(['85–155 Hz']);
  await tap('High edge, plus 5 Hz');
  expect(chosen()).toEqual([]);
});

test('takes a tap outside in a view that never fades, since iOS sends none into one that has', async () => {
  const outside = screen.getByTestId('sheet-scrim');
  for (const view of [outside, ...ancestorsOf(outside)]) {
    expect(StyleSheet.flatten(view.props.style)?.opacity ?? 1).toBe(1);
  }
  fireEvent.press(outside);
  await wait(300);
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test('stores nothing without Done', async () => {
  await tap('85–155 Hz');
  await tap('Close without saving');
  await wait(300);
  expect(button(/^\w+ range, 145–200 Hz$/)).toBeOnTheScreen();
  expect(storage.values.has('settings')).toBe(false);
});

test('keeps the draft and the stored range after a failed Done, and a second try works', async () => {
  const chip = (range: string) =>
    screen.getAllByLabelText(new RegExp(`^\\w+ range, ${range} Hz$`), { includeHiddenElements: true })[0];
  storage.failing.write = true;
  await tap('85–155 Hz');
  await tap('Done');
  expect(screen.getByText(/^Could not save the range/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(chip('145–200')).toBeOnTheScreen();
  expect(button('Done')).toBeEnabled();
  storage.failing.write = false;
  await tap('Done');
  expect(chip('85–155')).toBeOnTheScreen();
});
