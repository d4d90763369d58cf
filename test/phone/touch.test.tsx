import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { history } from '../support/sessions';
import { voice } from '../support/signals';
import {
  button,
  confirm,
  dialogButton,
  launch,
  openTab,
  play,
  RANGE_CHIP,
  read,
  sessionRows,
  startReading,
  tap,
  wait,
} from './support/app';
import { ancestorsOf } from './support/drawing';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { hold, SPOT, tapAt } from './support/finger';
import { slideOf, swipe } from './support/swipe';

const ELSEWHERE = { x: SPOT.x + 50, y: SPOT.y };
const shows = (name: string) => screen.queryByRole('button', { name }) !== null;
const tab = (name: string) => screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name });
const shield = () => screen.queryByTestId('touch-shield');

beforeEach(async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 59, bottom: 34, left: 0, right: 0 });
  storage.put('sessions', history(2));
  await launch();
});

describe('quick taps', () => {
  test('on one spot are one action however many they are, and a deliberate tap then counts', async () => {
    await tapAt(button('Start'));
    for (let taps = 0; taps < 4; taps++) await tapAt(button('Stop'), { x: SPOT.x + 12, y: SPOT.y - 12 });
    await wait(300);
    await tapAt(button('Stop'));
    expect(shows('Start')).toBe(true);
  });

  test('do not press what has taken the place of the first control', async () => {
    await read(voice(160, 4));
    await tapAt(button('Discard'));
    await tapAt(dialogButton('Discard'));
    await tapAt(button('Keep'), ELSEWHERE);
    await tapAt(button('Save'));
    await tapAt(tab('Guide'));
    expect(sessionRows()).toHaveLength(3);
  });

  test('on the chip neither close the sheet nor step the range, but on plus they all count', async () => {
    const plus = () => button('High edge, plus 5 Hz');
    await tapAt(button(RANGE_CHIP));
    await tapAt(screen.getByTestId('sheet-scrim'));
    await tapAt(plus());
    await tapAt(plus());
    for (let taps = 0; taps < 3; taps++) await tapAt(plus(), ELSEWHERE);
    await tapAt(button('Done'));
    expect(storage.parsed('settings').rangeHighHz).toBe(215);
  });

  test('on different places all count, as does a screen reader right after one', async () => {
    await tapAt(tab('Read'));
    await tapAt(button('Start'), ELSEWHERE);
    expect(shield()).toBeNull();
    const stop = button('Stop');
    act(() => stop.props.onClick({ nativeEvent: {} }));
    await wait(100);
    expect(shows('Retry')).toBe(true);
  });
});

describe('when the microphone is lost', () => {
  async function loseMicrophone(): Promise<void> {
    microphone.behaviour = 'nothing';
    for (let waitedMs = 0; shows('Stop') && waitedMs < 5000; waitedMs += 200) await wait(200);
  }

  test('a finger that came down on Stop does not press Retry', async () => {
    await tap('Start');
    await wait(1000);
    const lift = hold(button('Stop'));
    await loseMicrophone();
    await wait(1000);
    lift();
    await wait(100);
    expect(shows('Retry')).toBe(true);
  });

  test('Result takes no touch in its first moment', async () => {
    await startReading();
    await play(voice(160, 4));
    await loseMicrophone();
    expect([shows('Save'), shield() !== null]).toEqual([true, true]);
    await wait(300);
    expect(shield()).toBeNull();
  });
});

describe('a row', () => {
  beforeEach(() => openTab('Progress'));

  test('asks on a long press, and does not open when the finger lifts', async () => {
    const lift = hold(sessionRows()[0]);
    await wait(700);
    lift();
    await tapAt(button('Delete'));
    expect(storage.sessionIds()).toEqual(['s0']);
    expect(sessionRows()).toHaveLength(1);
  });

  test('asks on a swipe to the left, slides back after Keep, and opens on the very next tap', async () => {
    const [row] = sessionRows();
    await swipe(row, -120);
    expect(slideOf(row)).toBeLessThan(0);
    expect(shows('Back')).toBe(false);
    await tap('Keep');
    expect(storage.sessionIds()).toEqual(['s0', 's1']);
    await tapAt(row);
    expect(shows('Back')).toBe(true);
    await wait(1000);
    expect(slideOf(row)).toBeCloseTo(0, 0);
  });
});

test('the Range sheet hides the screens in a view that is never flattened, and takes no touch as it closes', async () => {
  const start = button('Start');
  await tap(RANGE_CHIP);
  const behindSheet = ancestorsOf(start).find(({ props }) => props.inert)!;
  // Queries treat the sheet as modal anyway, but TalkBack goes by this alone.
  expect(behindSheet.props).toMatchObject({ 'aria-hidden': true, collapsable: false });
  const done = button('Done');
  await tap('Close without saving');
  expect(done).toBeOnTheScreen();
  fireEvent.press(done);
  await wait(300);
  expect(storage.values.has('settings')).toBe(false);
  expect(shows('Start')).toBe(true);
  expect(behindSheet.props.collapsable).toBe(false);
});

test('a toast takes no touch, and stands right under the status bar', async () => {
  await read(voice(160, 4));
  await tap('Save');
  const around = ancestorsOf(screen.getByText('Saved to Progress'));
  expect(around.map(({ props }) => props.pointerEvents)).toContain('none');
  // Only on iOS does React Native's SafeAreaView add the inset.
  const insetOf = ({ type }: (typeof around)[0]) =>
    Platform.OS === 'ios' && String(type) === 'RCTSafeAreaView' ? 59 : 0;
  const drops = around.map((view) => insetOf(view) + (StyleSheet.flatten(view.props.style)?.top ?? 0));
  expect(drops.filter(Boolean)).toEqual([59]);
});

if (Platform.OS === 'android') {
  test("Android's Back closes the sheet, and on an unsaved Result asks as Discard does", async () => {
    async function back(): Promise<void> {
      const dialog = screen.UNSAFE_queryByType(Modal);
      if (dialog) fireEvent(dialog, 'requestClose');
      else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await wait(300);
    }
    await tap(RANGE_CHIP);
    await back();
    expect(shows('Done')).toBe(false);

    await read(voice(160, 4));
    await back();
    expect(screen.getByText('Discard this result?')).toBeOnTheScreen();
    await back();
    expect([shows('Keep'), shows('Save')]).toEqual([false, true]);
    await back();
    await confirm('Discard');
    expect([shows('Save'), shows('Start')]).toEqual([false, true]);
    expect(storage.sessionIds()).toEqual(['s0', 's1']);
  });
}
