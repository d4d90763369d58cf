import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList } from 'react-native';
import { keepFiguresWhole } from '../../src/content';
import { history, session, settings } from '../support/sessions';
import { voice } from '../support/signals';
import {
  button,
  confirm,
  launch,
  layOutChart,
  openTab,
  pathData,
  RANGE_CHIP,
  read,
  sessionRows,
  tap,
  wait,
} from './support/app';
import { storage } from './support/fakeStorage';

async function openProgress(sessions: unknown[]): Promise<void> {
  storage.put('sessions', sessions);
  await launch();
  await openTab('Progress');
}

function dots(): { x: number; y: number }[] {
  layOutChart(/^Chart of/);
  return [...pathData('trend-dots')[0].matchAll(/M([\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: +x, y: +y }));
}

describe('Progress', () => {
  test('lists the newest first, whatever order they are stored in', async () => {
    const [first, second, third] = history(3);
    await openProgress([second, third, first]);
    expect(screen.getAllByText(/^\d Jan 2024, /).map((date) => date.props.children[0])).toEqual(['3', '2', '1']);
  });

  test("names both of a row's ranges, and keeps the one that the session was measured with", async () => {
    storage.put('settings', settings(85, 155));
    await openProgress([session()]);
    const shown =
      keepFiguresWhole('Pitch, P10–P90') + '140–216 Hz' + keepFiguresWhole('Time in range, 145–200 Hz') + '62%';
    expect(sessionRows()[0]).toHaveTextContent(shown, { exact: false });
  });

  test('keeps its place across tabs, and starts again at the top after a save', async () => {
    const list = () => screen.UNSAFE_getByType(FlatList).instance;
    await openProgress(history(2));
    const scrolled = list();
    await read(voice(160, 4));
    expect(list() === scrolled).toBe(true);
    await tap('Save');
    expect(list() === scrolled).toBe(false);
  });

  test('mounts only a few of 500 rows, and charts them all', async () => {
    await openProgress(history(500));
    expect(sessionRows().length).toBeLessThan(30);
    expect(dots()).toHaveLength(500);
  });

  test('draws the current range as the band, and a session at exactly 165 Hz on its 165 edge', async () => {
    storage.put('settings', settings(165, 255));
    await openProgress([session({ medianHz: 165 })]);
    const [dot] = dots();
    const band = screen.getByTestId('band').props;
    expect(dot.y).toBeCloseTo(band.y + band.height, 1);
  });

  test('draws sessions minutes apart as separate marks, and far ones inside the chart', async () => {
    await openProgress([
      ...history(1),
      session({ id: 'low', createdAt: '2026-03-01T12:00:00Z', p10Hz: 60, medianHz: 61, p90Hz: 70 }),
      session({ id: 'high', createdAt: '2026-03-01T12:02:00Z', p10Hz: 400, medianHz: 499, p90Hz: 500 }),
    ]);
    const [, low, high] = dots();
    expect(high.x - low.x).toBeGreaterThan(50);
    expect(high.y).toBeGreaterThan(0);
    expect(low.y).toBeLessThan(200);
  });

  test("deletes by a screen reader's action, only once confirmed", async () => {
    await openProgress(history(2));
    const useAction = () =>
      fireEvent(sessionRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    useAction();
    await tap('Keep');
    expect(storage.sessionIds()).toEqual(['s0', 's1']);
    useAction();
    await tap('Delete');
    expect(storage.sessionIds()).toEqual(['s0']);
  });

  test('opens a session read-only, and deletes it from there', async () => {
    await openProgress([session()]);
    await tap(/median 170 Hz/);
    expect(screen.getByText('7.5 semitones')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await tap('Delete');
    await confirm('Delete');
    await tap('Go to Read');
    expect(screen.getByText(/^Early in the morning/)).toBeOnTheScreen();
  });

  test('keeps the row after a failed delete, and offers Retry until it works', async () => {
    await openProgress(history(1));
    storage.failing.write = true;
    fireEvent(sessionRows()[0], 'longPress');
    await tap('Delete');
    expect(screen.getByText(/^Could not delete/)).toBeOnTheScreen();
    await tap('Retry');
    expect(storage.sessionIds()).toEqual(['s0']);
    storage.failing.write = false;
    await tap('Retry');
    expect(sessionRows()).toEqual([]);
  });

  test('does not call an unreadable history empty, and Retry brings it back', async () => {
    storage.failing.read = true;
    await openProgress(history(2));
    expect(screen.getAllByText('Some saved data could not be read')).toHaveLength(1);
    expect(screen.queryByText(/^No sessions yet/)).toBeNull();
    storage.failing.read = false;
    await tap('Retry');
    expect(sessionRows()).toHaveLength(2);
  });

  test('shows one toast when both keys are broken', async () => {
    storage.put('settings', 'broken');
    await openProgress([...history(2), null]);
    expect(screen.getAllByText('Some saved data could not be read')).toHaveLength(1);
    expect(sessionRows()).toHaveLength(2);
  });
});

describe('the Range sheet', () => {
  beforeEach(async () => {
    await openProgress([session()]);
    await tap(RANGE_CHIP);
  });

  test('taps lightly on a step and on Done, and leaves saved sessions as they were', async () => {
    await tap('High edge, plus 5 Hz');
    await tap('Done');
    expect(impactAsync).toHaveBeenCalledTimes(2);
    expect(storage.parsed('settings')).toEqual({ ...settings(145, 205), micPromptShown: false, rangeChosen: true });
    expect(storage.parsed('sessions')).toEqual([session()]);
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
});
