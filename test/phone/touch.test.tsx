import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toasts from 'react-native-toast-notifications';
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
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { hold, SPOT, tapAt } from './support/finger';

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

  test('asks on a swipe, and opens on the very next tap after Keep', async () => {
    const swipeable = () => screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0].props;
    const lift = hold(sessionRows()[0]);
    act(() => void swipeable().onSwipeableOpenStartDrag());
    lift();
    act(() => void swipeable().onSwipeableWillOpen());
    await tap('Keep');
    expect(storage.sessionIds()).toEqual(['s0', 's1']);
    await tapAt(sessionRows()[0]);
    expect(shows('Back')).toBe(true);
  });
});

test('the view that the Range sheet hides is never flattened, and the closing sheet takes no touch', async () => {
  await tap(RANGE_CHIP);
  const behindSheet = screen.UNSAFE_getByProps({ inert: true });
  expect(behindSheet.props).toMatchObject({ 'aria-hidden': true, collapsable: false });
  await tap('Close without saving');
  expect(behindSheet.props).toMatchObject({ 'aria-hidden': false, collapsable: false });
  expect(screen.UNSAFE_getByProps({ role: 'dialog' }).props.pointerEvents).toBe('none');
});

test('the toast layer takes no touch, and adds the top inset only where the library does not', async () => {
  await read(voice(160, 4));
  await tap('Save');
  const toasts = screen.UNSAFE_getByType(Toasts);
  expect(toasts.parent!.props.pointerEvents).toBe('none');
  expect(toasts.props.offset).toBe(Platform.OS === 'android' ? 59 : 0);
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
