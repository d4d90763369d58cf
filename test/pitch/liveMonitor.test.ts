import * as fc from 'fast-check';
import { createLiveMonitor, createPitchTracker } from '../../src/pitch';
import { createRunningMedian } from '../../src/pitch/live/runningMedian';
import { createSteadyNumber } from '../../src/pitch/live/steadyNumber';
import { framesOf, repeat } from '../support/frames';
import { voice } from '../support/signals';

/** The snapshot after each 40 ms chunk. */
function watch(pitches: (number | null)[]) {
  const monitor = createLiveMonitor();
  return framesOf(pitches).flatMap((frame, index) => {
    monitor.add(frame);
    return index % 4 === 3 ? [monitor.snapshot()] : [];
  });
}

test('the smoothed pitch is the median of the last five frames', () => {
  const property = fc.property(fc.array(fc.integer({ min: 60, max: 70 }), { minLength: 5 }), (pitches) => {
    expect(pitches.map(createRunningMedian()).at(-1)).toBe(pitches.slice(-5).sort((a, b) => a - b)[2]);
  });
  fc.assert(property, { seed: 1 });
});

test('after a gap, the median owes nothing to the word before', () => {
  expect([100, 100, 100, null, 200].map(createRunningMedian())).toEqual([100, 100, 100, null, 200]);
});

test('the number stays for 0.5 s of silence, and goes after that', () => {
  expect(watch([...repeat(220, 50), ...repeat(null, 50)]).at(-1)!.shownHz).toBe(220);
  expect(watch([...repeat(220, 49), ...repeat(null, 51)]).at(-1)!.shownHz).toBeNull();
});

test('a wavering pitch changes the number at most four times a second', () => {
  const shown = watch(Array.from({ length: 1000 }, (_, i) => 200 + 6 * Math.sin(i / 3))).map(({ shownHz }) => shownHz);
  expect(shown.filter((hz, i) => hz !== shown[i - 1]).length).toBeLessThanOrEqual(40);
  expect(new Set(shown).size).toBeGreaterThan(3);
});

test.each([2, 3, -4, 7])(
  'a step of %i semitones is on screen within 150 ms of sound, wherever in a chunk it falls',
  (semitones) => {
    const toHz = 160 * 2 ** (semitones / 12);
    for (const stepMs of [1000, 1010, 1020, 1030]) {
      const monitor = createLiveMonitor();
      const tracker = createPitchTracker(monitor.add);
      const sound = voice((seconds) => (seconds * 1000 < stepMs ? 160 : toHz), 1.5);
      let shownHz = null;
      for (let endMs = 40; endMs <= stepMs + 150; endMs += 40) {
        tracker.push(sound.subarray(16 * (endMs - 40), 16 * endMs));
        ({ shownHz } = monitor.snapshot());
      }
      expect(Math.abs(12 * Math.log2(shownHz! / toHz))).toBeLessThan(0.5);
    }
  },
);

test('a step that is caught half-way as the hold runs out still lands on the next chunk', () => {
  const steady = createSteadyNumber();
  expect([steady(160, 0), steady(171, 320), steady(180, 360)]).toEqual([160, 171, 180]);
});

test('the trace breaks at a single unvoiced frame', () => {
  const { strokes } = watch([200, 200, null, 210]).at(-1)!;
  expect(strokes).toEqual([
    { startMs: 20, hz: [200, 200] },
    { startMs: 50, hz: [210] },
  ]);
});

test('a long run is cut into strokes that join up and are never rebuilt', () => {
  const [before, after] = watch(repeat(200, 100)).slice(-2);
  expect(after.strokes[0]).toBe(before.strokes[0]);
  expect(after.strokes.map(({ startMs, hz }) => [startMs, startMs + 10 * (hz.length - 1)])).toEqual([
    [20, 330],
    [330, 640],
    [640, 950],
    [950, 1010],
  ]);
});

test('the trace holds the last eight seconds and little more', () => {
  const { strokes, nowMs } = watch(repeat(200, 6000)).at(-1)!;
  expect(nowMs - strokes[0].startMs).toBeGreaterThanOrEqual(8000);
  expect(nowMs - strokes[0].startMs).toBeLessThan(8400);
  expect(watch([...repeat(200, 100), ...repeat(null, 820)]).at(-1)!.strokes).toEqual([]);
});
