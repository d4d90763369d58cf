import * as fc from 'fast-check';
import {
  axisAround,
  gridPitches,
  keepApart,
  logScale,
  phrasePath,
  strokePaths,
  thinnedPath,
  timeTicks,
  traceAxis,
  trendAxis,
} from '../../src/charts';

const yOf = logScale({ lowHz: 100, highHz: 400 }, 200, 0);
const scale = { pxPerMs: 0.1, height: 200, yOf };

test('equal ratios lie at equal distances', () => {
  expect([100, 200, 400].map((hz) => Math.round(yOf(hz)))).toEqual([200, 100, 0]);
});

test.each([
  [145, 200, 72.5, 400],
  [85, 155, 50, 310],
  [165, 255, 82.5, 500],
])('the trace of %d–%d spans %d–%d', (low, high, lowHz, highHz) => {
  expect(traceAxis({ lowHz: low, highHz: high })).toEqual({ lowHz, highHz });
});

test("a result's axis holds the range and every span, with about two semitones to spare", () => {
  const span = (p10Hz: number, p90Hz: number) => ({ p10Hz, medianHz: p10Hz, p90Hz });
  const range = { lowHz: 140, highHz: 200 };
  const axes = [axisAround(range, [span(150, 160)]), axisAround(range, [span(150, 300), span(84, 90)])];
  expect(axes.map(({ lowHz, highHz }) => [lowHz, highHz].map(Math.round))).toEqual([
    [125, 224],
    [75, 336],
  ]);
});

test("gridlines keep clear of each other and of the band's labels", () => {
  expect(gridPitches({ lowHz: 100, highHz: 400 }, yOf, [145, 195], 30)).toEqual([100, 400, 300]);
});

test("Progress's axis has a label above the band, for any range, voice and text size", () => {
  const property = fc.property(
    fc.integer({ min: 10, max: 98 }),
    fc.integer({ min: 2, max: 40 }),
    fc.integer({ min: 60, max: 400 }),
    fc.constantFrom(28, 39.2),
    (lowSteps, widthSteps, p10Hz, minGapPx) => {
      const range = { lowHz: 5 * lowSteps, highHz: Math.min(500, 5 * (lowSteps + widthSteps)) };
      const axis = trendAxis(range, [{ p10Hz, medianHz: p10Hz, p90Hz: 1.25 * p10Hz }]);
      const grid = gridPitches(axis, logScale(axis, 174, 0), [range.highHz, range.lowHz], minGapPx);
      expect(Math.max(...grid)).toBeGreaterThan(range.highHz);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('labels move apart only when they would touch', () => {
  expect(keepApart(100, 104, 14)).toEqual([95, 109]);
  expect(keepApart(100, 150, 14)).toEqual([100, 150]);
});

test('a stroke is drawn at its own time, and what lies beyond the axis goes to the edge', () => {
  expect(strokePaths({ startMs: 1000, hz: [100, 200, 450, 480, 400, 60] }, scale)).toEqual({
    line: 'M100 200h0.01L101 100M104 0h0.01',
    edge: 'M102 0h0.01L103 0M105 200h0.01',
  });
});

test("a phrase's bar reaches a little past its line, and one beyond the axis has none", () => {
  const phrases = [200, 450].map((medianHz) => ({ startMs: 1000, endMs: 2000, medianHz }));
  expect(phrasePath(phrases, scale)).toBe('M91 100H209');
});

test('a thinned stroke keeps both its ends, and draws no line to a pitch beyond the axis', () => {
  const strokes = [
    { startMs: 0, hz: [100, 110, 120, 130, 200, 300, 400] },
    { startMs: 1000, hz: [200, 480] },
  ];
  expect(thinnedPath(strokes, scale)).toBe('M0 200h0.01L4 100L6 0M100 100h0.01M101 0h0.01');
});

test.each([
  [4.2, [0, 1, 2, 3, 4]],
  [58, [0, 15, 30, 45]],
  [180, [0, 60, 120, 180]],
])('a reading of %d s has its times at %j', (durationSec, ticks) => {
  expect(timeTicks(durationSec, durationSec / 5)).toEqual(ticks);
});
