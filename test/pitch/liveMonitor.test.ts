import * as fc from 'fast-check';
import { createLiveMonitor } from '../../src/pitch';
import { framesOf, repeat } from '../support/frames';
import { delayUntilShownMs, type Sight, standingTimesMs, watchLive } from '../support/liveWatch';
import { concat, silence, voice } from '../support/signals';
import { sentences } from '../support/spokenSounds';

type Script = (number | null)[];

/** What is shown after each chunk of scripted frames. */
function watch(pitches: Script, framesPerChunk = 4): Sight[] {
  const monitor = createLiveMonitor();
  return framesOf(pitches).flatMap((frame, index) => {
    monitor.add(frame);
    return (index + 1) % framesPerChunk === 0 ? [{ ...monitor.snapshot(), heardMs: frame.tMs }] : [];
  });
}

const lastSight = (pitches: Script) => watch(pitches, 1).at(-1)!;
const numbersShown = (pitches: Script) => [...new Set(watch(pitches, 1).flatMap(({ shownHz }) => shownHz ?? []))];
const pitchesDrawn = (pitches: Script) => lastSight(pitches).strokes.flatMap(({ hz }) => hz);

describe('the five-frame median', () => {
  test('is what the trace draws', () => {
    const property = fc.property(fc.array(fc.integer({ min: 60, max: 500 }), { minLength: 5 }), (pitches) => {
      expect(pitchesDrawn(pitches).at(-1)).toBe(pitches.slice(-5).sort((a, b) => a - b)[2]);
    });
    fc.assert(property, { seed: 1 });
  });

  test('owes nothing to the word before a gap', () => {
    expect(pitchesDrawn([...repeat(100, 5), null, ...repeat(200, 5)])).toEqual([100, 200]);
  });

  test.each<[string, Script]>([
    ['one frame after a gap', [null, 90]],
    ['four frames after a gap', [null, 90, 90, 90, 90]],
    ['flickering frames', [null, 90, null, 90, 90, null, 90]],
    ['two frames at the end of a word', [90, 90]],
    ['two frames within a word', [90, 90, ...repeat(185, 9)]],
    ['two frames at the start of a word', [null, 90, 90, ...repeat(185, 9)]],
  ])('keeps %s out of the number and the trace', (_name, stray) => {
    const script = [...repeat(185, 40), ...stray, ...repeat(null, 60)];
    expect(numbersShown(script)).toEqual([185]);
    expect(new Set(pitchesDrawn(script))).toEqual(new Set([185]));
  });

  test('makes nothing of a lone frame in silence', () => {
    const script = [...repeat(null, 20), 79, ...repeat(null, 20)];
    expect([numbersShown(script), pitchesDrawn(script)]).toEqual([[], []]);
  });
});

describe('the number', () => {
  test('is whole, and needs 70 ms of unbroken voice', () => {
    expect([6, 7].map((frames) => numbersShown([...repeat(119.6, frames), null]))).toEqual([[], [120]]);
  });

  test('stays for 0.5 s of silence, and goes after that', () => {
    expect([50, 51].map((frames) => lastSight([...repeat(220, 50), ...repeat(null, frames)]).shownHz)).toEqual([
      220,
      null,
    ]);
  });

  test('stands for at least 250 ms, whatever the frames and the size of a chunk', () => {
    const run = fc.tuple(fc.option(fc.integer({ min: 60, max: 500 }), { freq: 3 }), fc.integer({ min: 1, max: 60 }));
    const property = fc.property(fc.array(run, { minLength: 8 }), fc.integer({ min: 1, max: 32 }), (runs, chunk) => {
      const script = runs.flatMap(([hz, frames]) => repeat(hz, frames));
      expect(Math.min(...standingTimesMs(watch(script, chunk)))).toBeGreaterThanOrEqual(250);
    });
    fc.assert(property, { seed: 1 });
  });

  test('follows a glide every seventh chunk, and a step at once after a steady note', () => {
    const glide = Array.from({ length: 200 }, (_, frame) => 100 + frame);
    expect(new Set(standingTimesMs(watch(glide)))).toEqual(new Set([280]));
    for (let steadyFrames = 40; steadyFrames < 70; steadyFrames++) {
      expect(lastSight([...repeat(100, steadyFrames), ...repeat(150, 3)]).shownHz).toBe(150);
    }
  });

  test.each([100, 220])('can be read on speech around %i Hz, and still follows it', (centreHz) => {
    const standing = standingTimesMs(watchLive(sentences(centreHz, 10)));
    expect(Math.min(...standing)).toBeGreaterThanOrEqual(250);
    expect(standing.length).toBeGreaterThan(25);
  });

  test.each([80, 160, 330])('shows %i Hz within 200 ms of a silence', (hz) => {
    for (const pauseMs of [300, 310, 720, 730]) {
      const sights = watchLive(concat(voice(130, 0.4), silence(pauseMs / 1000), voice(hz, 0.4)));
      expect(delayUntilShownMs(sights, hz, 400 + pauseMs)).toBeLessThanOrEqual(200);
    }
  });

  test.each([1, -4, 12])('shows a step of %i semitones within 400 ms, wherever in a hold it falls', (semitones) => {
    const toHz = 160 * 2 ** (semitones / 12);
    for (let stepMs = 400; stepMs < 700; stepMs += 15) {
      const sound = voice((seconds) => (1000 * seconds < stepMs ? 160 - 10 * seconds : toHz), 1.2);
      expect(delayUntilShownMs(watchLive(sound), toHz, stepMs)).toBeLessThanOrEqual(400);
    }
  });
});

describe('the trace', () => {
  test('breaks at a single unvoiced frame', () => {
    expect(lastSight([...repeat(200, 6), null, ...repeat(210, 5)]).strokes).toEqual([
      { startMs: 60, hz: [200, 200] },
      { startMs: 130, hz: [210] },
    ]);
  });

  test('cuts a long run into strokes that join up and are never rebuilt', () => {
    const [before, after] = watch(repeat(200, 104)).slice(-2);
    expect(after.strokes[0]).toBe(before.strokes[0]);
    expect(after.strokes.map(({ startMs, hz }) => [startMs, startMs + 10 * (hz.length - 1)])).toEqual([
      [60, 370],
      [370, 680],
      [680, 990],
      [990, 1050],
    ]);
  });

  test('holds the last eight seconds and little more', () => {
    const { strokes, nowMs } = lastSight(repeat(200, 2000));
    expect(nowMs - strokes[0].startMs).toBeGreaterThanOrEqual(8000);
    expect(nowMs - strokes[0].startMs).toBeLessThan(8400);
    expect(lastSight([...repeat(200, 100), ...repeat(null, 820)]).strokes).toEqual([]);
  });
});
