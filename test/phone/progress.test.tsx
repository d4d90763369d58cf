import { fireEvent, screen, within } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';
import { keepFiguresWhole } from '../../src/content';
import type { Session } from '../../src/types';
import { history, session, settings } from '../support/sessions';
import { voice } from '../support/signals';
import {
  button,
  choosePreset,
  confirm,
  launch,
  layOutChart,
  openTab,
  pathData,
  quit,
  read,
  sessionRows,
  tap,
  textOf,
  wait,
} from './support/app';
import { pitchReader, showsStroke } from './support/drawing';
import { storage } from './support/fakeStorage';

async function openProgress(sessions: unknown[]): Promise<void> {
  storage.put('sessions', sessions);
  await launch();
  await openTab('Progress');
}

function dots(): { x: number; y: number; radius: number }[] {
  layOutChart(/^Chart of/);
  const rings = pathData('trend-dots')[0].matchAll(/M([\d.]+) (-?[\d.]+)m[^a]+a([\d.]+)/g);
  return [...rings].map(([, x, y, radius]) => ({ x: +x, y: +y, radius: +radius }));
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
    const shown = keepFiguresWhole('Mostly 140–216 HzSpread 7.5 semitones62% in range (145–200 Hz)');
    expect(within(sessionRows()[0]).getByText('median 170 Hz')).toBeOnTheScreen();
    expect(sessionRows()[0]).toHaveTextContent(shown, { exact: false });
  });

  test('sets a row in one typeface', async () => {
    await openProgress([session({ endedBy: 'microphone' })]);
    const faces = within(sessionRows()[0])
      .getAllByText(/./)
      .map(({ props }) => StyleSheet.flatten(props.style).fontFamily);
    expect(new Set(faces)).toEqual(new Set(['sans']));
  });

  test.each<[Partial<Session>, string]>([
    [{ endedBy: 'microphone', voicedSec: 3.2, durationSec: 4 }, 'Cut off at 0:04'],
    [{ endedBy: 'background' }, 'Cut off at 0:59'],
    [{ voicedSec: 9.99 }, 'Short: 9 s of voice'],
  ])('marks a session with %j in the list, and draws it fainter in its own place', async (fields, mark) => {
    await openProgress([...history(1), session(fields), session({ id: 'last', voicedSec: 10 })]);
    const marked = sessionRows().map((row) => within(row).queryByText(/^(Cut off|Short)/)?.props.children);
    expect(marked).toEqual([undefined, mark, undefined]);
    expect(sessionRows()[1]).toHaveAccessibleName(new RegExp(`${mark}$`));

    layOutChart(/^Chart of/);
    const [faint, full] = screen.getAllByTestId('trend-bars').map(({ props }) => ({
      opacity: props.strokeOpacity,
      xs: [...props.d.matchAll(/M([\d.]+)/g)].map(([, x]) => Number(x)),
    }));
    expect(faint.opacity).toBeLessThan(full.opacity / 2);
    expect(faint.xs).toEqual([expect.closeTo((full.xs[0] + full.xs[1]) / 2, 1)]);
  });

  test("names the axis's unit, and labels a pitch above a narrow band", async () => {
    storage.put('settings', settings(240, 250));
    await openProgress(history(2));
    layOutChart(/^Chart of/);
    const list = within(screen.UNSAFE_getByType(FlatList));
    expect(list.getByText('Hz', { includeHiddenElements: true })).toBeOnTheScreen();
    const labels = screen.getAllByText(/^\d+$/).map(({ props }) => props.children);
    expect(Math.max(...labels)).toBeGreaterThan(250);
  });

  test('returns to its top when its tab is tapped again, and not when it is opened', async () => {
    await openProgress(history(20));
    const scrollToOffset = jest.spyOn(screen.UNSAFE_getByType(FlatList).instance, 'scrollToOffset');
    await openTab('Live');
    await openTab('Progress');
    expect(scrollToOffset).not.toHaveBeenCalled();
    await openTab('Progress');
    expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true });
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

  test("draws each session's median as a dot on a bar from P10 to P90, against the range as it is now", async () => {
    const sessions = history(3);
    await openProgress(sessions);
    await choosePreset('165–255');
    const medians = dots();
    const hzAt = pitchReader(screen.getByTestId('band'), { lowHz: 165, highHz: 255 }, 'y');
    const bars = [...pathData('trend-bars')[0].matchAll(/M([\d.]+) ([\d.]+)V([\d.]+)/g)].map((bar) =>
      bar.slice(1).map(Number),
    );
    expect(bars.map(([, from, to], index) => [from, medians[index].y, to].map(hzAt))).toEqual(
      sessions.map(({ p10Hz, medianHz, p90Hz }) => [p10Hz, medianHz, p90Hz].map((hz) => expect.closeTo(hz, 1))),
    );
    expect(bars.map(([x]) => x)).toEqual(medians.map(({ x }) => x));
    expect(showsStroke(screen.getByTestId('trend-bars'))).toBe(true);
    expect(Math.min(...medians.map(({ radius }) => radius))).toBeGreaterThan(2);
    const dates = screen.getAllByText(/^\d Jan 2024$/, { includeHiddenElements: true });
    expect(dates.map(textOf)).toEqual(['1 Jan 2024', '3 Jan 2024']);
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
    expect(low.y).toBeGreaterThan(high.y);
    expect(low.y).toBeLessThan(200);
  });

  test('takes its scale from the whole sessions, and points to a partial one beyond it', async () => {
    const far = { createdAt: '2026-03-01T12:00:00Z', p10Hz: 400, medianHz: 440, p90Hz: 480 };
    function bandHeight(): number {
      layOutChart(/^Chart of/);
      return screen.getByTestId('band').props.height;
    }
    await openProgress(history(2));
    const usualHeight = bandHeight();
    await quit();
    await openProgress([
      ...history(2),
      session({ ...far, voicedSec: 4 }),
      session({ ...far, id: 'cut', endedBy: 'leftTab' }),
    ]);
    expect(bandHeight()).toBe(usualHeight);
    expect(pathData('trend-dots')[0]).toMatch(/^(M[\d.]+ -5l5 10h-10z){2}$/);
    await quit();
    await openProgress([session({ ...far, voicedSec: 4 })]);
    expect(dots()[0].y).toBeGreaterThan(0);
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

  test("keeps a session at VoiceOver's escape, through a view that Fabric does not flatten", async () => {
    await openProgress(history(1));
    fireEvent(sessionRows()[0], 'longPress');
    let view = button('Keep');
    while (!view.props.onAccessibilityEscape) view = view.parent!;
    expect(view.props.collapsable).toBe(false);
    fireEvent(view, 'accessibilityEscape');
    await wait(50);
    expect(screen.queryByText('Delete this session?')).toBeNull();
    expect(sessionRows()).toHaveLength(1);
  });

  test('opens the tapped session read-only, and deletes it from there', async () => {
    const older = session({ id: 'older', createdAt: '2026-02-01T12:00:00Z', medianHz: 150, spreadSemitones: 7.4 });
    await openProgress([older, session()]);
    await tap(/median 150 Hz/);
    expect(screen.getByText('7.4 semitones')).toBeOnTheScreen();
    await tap('Delete');
    await confirm('Delete');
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
