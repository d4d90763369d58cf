import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { voice } from '../support/signals';
import { button, launch, openTab, play, quit, read, sessionRows, startReading, tap, wait } from './support/app';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { system } from './support/fakeSystem';

const SCOPE_LINE = 'Measures pitch only. Not a medical or therapy tool.';
const median = () => screen.queryByRole('link', { name: 'Median pitch, 160 Hz, D#3' });

beforeEach(launch);

describe.each([
  ['backgrounding', async () => act(() => system.moveTo('background')), /cut off when the app went to the background/],
  [
    'leaving the tab',
    () => openTab('Progress').then(() => median() ?? openTab('Read')),
    /cut off when you left the Read tab/,
  ],
  ['a call', async () => (microphone.behaviour = 'nothing'), /cut off by a call or a lost microphone/],
])('%s', (_name, interrupt, howItEnded) => {
  test('ends a reading of 3 voiced seconds in a Result that says so, as does its session', async () => {
    await startReading();
    microphone.queue(voice(160, 9));
    await wait(3100);
    await interrupt();
    await wait(2500);
    expect(median()).toBeOnTheScreen();
    expect(screen.getByText(howItEnded)).toBeOnTheScreen();
    await tap('Save');
    expect(storage.parsed('sessions')[0].voicedSec).toBeGreaterThan(3.05);

    await quit();
    await launch();
    await openTab('Progress');
    fireEvent.press(sessionRows()[0]);
    await wait(100);
    expect(screen.getByText(howItEnded)).toBeOnTheScreen();
  });

  test('ends a shorter one in the too-short message', async () => {
    await startReading();
    await play(voice(160, 2));
    await interrupt();
    await wait(2500);
    expect(screen.getByText(/^Not enough voiced speech/)).toBeOnTheScreen();
  });
});

test("the user's own Stop is no cut-off, even after one that was", async () => {
  await startReading();
  await openTab('Guide');
  await openTab('Read');
  await tap('Retry');
  await play(voice(160, 3.5));
  await tap('Stop');
  expect(median()).toBeOnTheScreen();
  expect(screen.queryByText(/^This reading/)).toBeNull();
});

test('a microphone that delivers nothing is named as the cause, and not the speech', async () => {
  microphone.behaviour = 'nothing';
  await startReading();
  await wait(2100);
  expect(screen.getByText(/started but sent no sound/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Not enough/)).toBeNull();
});

test('the cue stands under the last whole line until the end of the passage is in view', async () => {
  await openTab('Read');
  const lineHeight = StyleSheet.flatten(screen.getAllByTestId('paragraph')[0].props.style).lineHeight;
  const layOut = (element: ReactTestInstance, y: number, height: number) =>
    fireEvent(element, 'layout', { nativeEvent: { layout: { y, height } } });
  const passage = screen.getByTestId('passage');
  const scrollTo = (y: number) => fireEvent.scroll(passage, { nativeEvent: { contentOffset: { y } } });
  const foldY = () => 400 - StyleSheet.flatten(screen.getByTestId('passage-foot').props.style).height;

  // An event that an element does not take goes to the block around it.
  layOut(screen.getByText('Read aloud at your usual pace'), 0, 50 + 31 * lineHeight);
  layOut(screen.getByText('End of the passage'), 50, 31 * lineHeight);
  screen.getAllByTestId('paragraph').forEach((text, index) => layOut(text, 10 * index * lineHeight, 10 * lineHeight));
  layOut(passage, 0, 400);
  for (const top of [0, 6, 333]) {
    scrollTo(top);
    const linesAbove = (top + foldY() - 50) / lineHeight;
    expect(linesAbove).toBeCloseTo(Math.round(linesAbove));
  }

  scrollTo(31 * lineHeight - 360);
  expect(button('More below')).toBeOnTheScreen();
  scrollTo(31 * lineHeight - 350);
  expect(screen.queryByText('More below')).toBeNull();
});

test('a running reading shows its meters, and turns off the chip and the link to the Guide', async () => {
  await startReading();
  await play(voice(160, 2.5));
  for (const shown of ['0:02', '2 s']) expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(screen.getByTestId('pitch-dot')).toBeOnTheScreen();
  expect(button(/^Starting range/)).toBeDisabled();
  expect(screen.getByRole('link', { name: SCOPE_LINE })).toBeDisabled();
});

test.each([
  [9, 1],
  [11, 0],
])('%i voiced seconds bring %i line about reading the whole passage', async (seconds, lines) => {
  await read(voice(160, seconds));
  expect(screen.queryAllByText('Reading the whole passage gives steadier numbers.')).toHaveLength(lines);
});

describe('an unsaved Result', () => {
  beforeEach(() => read(voice(160, 4)));

  test('is stored once, in the documented format, when Save is tapped twice', async () => {
    const save = button('Save');
    act(() => [save, save].forEach((same) => fireEvent.press(same)));
    await wait(100);
    expect(impactAsync).toHaveBeenCalledWith('light');
    expect(storage.parsed('sessions')).toEqual([
      {
        id: expect.stringMatching(/^[\w-]{21}$/),
        createdAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]{12}Z$/),
        passageId: 'river-lane-1',
        medianHz: expect.closeTo(160, 0),
        p10Hz: expect.closeTo(160, 0),
        p90Hz: expect.closeTo(160, 0),
        spreadSemitones: 0,
        inRangePct: 100,
        voicedSec: expect.closeTo(4, 0),
        durationSec: expect.closeTo(4.2, 0),
        rangeLowHz: 145,
        rangeHighHz: 200,
      },
    ]);
  });

  test('stays open after a failed write, and Retry saves it', async () => {
    storage.failing.write = true;
    await tap('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(median()).toBeOnTheScreen();
    storage.failing.write = false;
    await tap('Retry');
    expect(sessionRows()).toHaveLength(1);
  });

  test.each(['Discard', 'Back'])('asks before %s drops it', async (way) => {
    await tap(way);
    await tap('Keep');
    expect(median()).toBeOnTheScreen();
    await tap(way);
    fireEvent.press(screen.getAllByRole('button', { name: 'Discard' }).at(-1)!);
    await wait(100);
    expect(median()).toBeNull();
    expect(storage.values.has('sessions')).toBe(false);
    await tap('Start');
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('is intact after a visit to the Guide', async () => {
    await tap(/^Intonation spread/, 'link');
    expect(screen.getByText('Spread in semitones')).toBeOnTheScreen();
    await tap('Back');
    await tap('Save');
    expect(sessionRows()).toHaveLength(1);
  });
});
