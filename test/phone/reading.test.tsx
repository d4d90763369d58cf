import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { PASSAGE } from '../../src/content';
import { concat, hiss, silence, voice } from '../support/signals';
import {
  button,
  choosePreset,
  launch,
  openTab,
  play,
  quit,
  read,
  sessionRows,
  startReading,
  tap,
  wait,
} from './support/app';
import { ancestorsOf, pitchReader, shapesIn } from './support/drawing';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { system } from './support/fakeSystem';
import { setSystemTextSize } from './support/textSize';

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

  test('ends a shorter one in the too-short message, and says why', async () => {
    await startReading();
    await play(voice(160, 2));
    await interrupt();
    await wait(2500);
    expect(screen.getByText('Not enough voiced speech (needs 3 s). Try again.')).toBeOnTheScreen();
    expect(screen.getByText(howItEnded)).toBeOnTheScreen();
  });
});

test("the user's own Stop is no cut-off, even after one that was", async () => {
  await startReading();
  await openTab('Guide');
  await openTab('Read');
  await tap('Retry');
  await tap('Stop');
  expect(screen.queryByText(/^This reading/)).toBeNull();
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

test('the last 30 s before the limit are counted down', async () => {
  microphone.minBufferBytes = 7040;
  await startReading();
  await wait(149_000);
  expect(screen.queryByText(/left$/)).toBeNull();
  await wait(6000);
  const elapsedSec = 120 + Number(String(screen.getByText(/^2:3\d$/).children[0]).slice(2));
  expect(screen.getByText(`${180 - elapsedSec} s left`)).toBeOnTheScreen();
});

test('a running reading shows its meters, and turns off the chip and the link to the Guide', async () => {
  await startReading();
  await play(concat(silence(1), hiss(1), voice(160, 2.5)));
  for (const shown of ['0:04', '2 s']) expect(screen.getByText(shown)).toBeOnTheScreen();
  expect(button(/^Starting range/)).toBeDisabled();
  expect(screen.getByRole('link', { name: SCOPE_LINE })).toBeDisabled();
});

test('the dot follows the pitch against the range, stays on its track, and goes in a pause', async () => {
  await startReading();
  const track = screen.getByRole('img', { name: /^A dot that follows/ });
  const hzAt = pitchReader(shapesIn(track, 'Rect')[0], { lowHz: 145, highHz: 200 }, 'x');
  const dots = () => shapesIn(track, 'Circle').map(({ props }) => hzAt(props.cx));
  // The track ends an octave above the range.
  for (const hz of [120, 250, 480]) {
    await play(voice(hz, 0.8));
    expect(dots()).toEqual([expect.closeTo(Math.min(hz, 400), 0)]);
  }
  await wait(800);
  expect(dots()).toEqual([]);
});

test('the whole passage stands in large type, in a view that scrolls', async () => {
  setSystemTextSize(1);
  await openTab('Read');
  for (const words of PASSAGE.text.split('\n\n')) {
    const paragraph = screen.getByText(words);
    expect(StyleSheet.flatten(paragraph.props.style).fontSize).toBeGreaterThanOrEqual(20);
    const scroller = ancestorsOf(paragraph).find(({ type }) => String(type) === 'RCTScrollView')!;
    expect(scroller.props.scrollEnabled).not.toBe(false);
  }
});

test('each reading is measured afresh, against the range of its time, and saved under an id of its own', async () => {
  await read(voice(160, 2));
  await tap('Retry');
  await play(voice(160, 3.5));
  await tap('Stop');
  await tap('Save');
  await choosePreset('85–155');
  await read(voice(160, 3.5));
  await tap('Save');
  const [first, second] = storage.parsed('sessions');
  expect([first, second]).toMatchObject([
    { voicedSec: expect.closeTo(3.5, 0), rangeLowHz: 145, rangeHighHz: 200, inRangePct: 100 },
    { voicedSec: expect.closeTo(3.5, 0), rangeLowHz: 85, rangeHighHz: 155, inRangePct: 0 },
  ]);
  expect(Math.abs(Date.parse(second.createdAt) - Date.now())).toBeLessThan(5000);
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
