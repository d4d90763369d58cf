import * as fc from 'fast-check';
import { summarizeReading } from '../../../src/pitch';
import { percentileOfSorted } from '../../../src/pitch/percentile';
import { framesOf, repeat } from '../../support/frames';

const RANGE = { lowHz: 145, highHz: 200 };
const SEEDED = { seed: 1, numRuns: 60 };
const summarize = (pitches: (number | null)[], range = RANGE) => summarizeReading(framesOf(pitches), range);
const pitch = fc.double({ min: 60, max: 500, noNaN: true });
const reading = fc.array(pitch, { minLength: 300, maxLength: 400 });

test.each([
  [[7], 90, 7],
  [[1, 2, 3, 4], 50, 2.5],
  [[15, 20, 35, 40, 50], 40, 29],
  [[100, 200], 10, 110],
  [[10, 20, 30, 40, 50, 60], 90, 55],
  [[1, 2, 3], 0, 1],
  [[1, 2, 3], 100, 3],
])('in %j, percentile %d is %d', (values, percent, expected) => {
  expect(percentileOfSorted(values, percent)).toBeCloseTo(expected, 10);
});

test('400 frames of 100 to 499 Hz give these exact figures', () => {
  expect(summarize(Array.from({ length: 400 }, (_, i) => 499 - i))).toEqual({
    medianHz: 299.5,
    p10Hz: expect.closeTo(139.9, 9),
    p90Hz: expect.closeTo(459.1, 9),
    spreadSemitones: 20.6,
    inRangePct: 14,
    voicedSec: 4,
  });
});

test('pitches are ordered as numbers, so 90 Hz is below 100 Hz', () => {
  expect(summarize([...repeat(100, 200), ...repeat(90, 100)])).toMatchObject({ p10Hz: 90, p90Hz: 100 });
});

test('an octave is a spread of 12.0, and a steady pitch of 0', () => {
  expect(summarize([...repeat(150, 200), ...repeat(300, 200)])!.spreadSemitones).toBe(12);
  expect(summarize(repeat(150, 300))!.spreadSemitones).toBe(0);
});

test('a result needs 300 voiced frames, however long the reading', () => {
  expect(summarize([])).toBeNull();
  expect(summarize([...repeat(150, 299), ...repeat(null, 1000)])).toBeNull();
  expect(summarize(repeat(150, 300))!.voicedSec).toBe(3);
});

test('both edges of the range count as inside it', () => {
  expect(summarize([144.99, 145, 200, 200.01].flatMap((hz) => repeat(hz, 100)))!.inRangePct).toBe(50);
});

test('time in range rounds an exact half up', () => {
  expect(summarize([...repeat(150, 114), ...repeat(300, 286)])!.inRangePct).toBe(29);
});

test('time in range and spread round to the nearest figure, and not upwards', () => {
  const third = summarize([...repeat(150, 100), ...repeat(225, 200)]);
  expect(third).toMatchObject({ inRangePct: 33, spreadSemitones: 7 });
});

test('each percentile has its share of the frames below it', () => {
  const property = fc.property(reading, (pitches) => {
    const { p10Hz, medianHz, p90Hz } = summarize(pitches)!;
    for (const [hz, share] of [
      [p10Hz, 0.1],
      [medianHz, 0.5],
      [p90Hz, 0.9],
    ]) {
      expect(pitches.filter((other) => other < hz).length).toBeLessThanOrEqual(share * pitches.length + 1);
      expect(pitches.filter((other) => other <= hz).length).toBeGreaterThanOrEqual(share * pitches.length - 1);
    }
  });
  fc.assert(property, SEEDED);
});

test('order and unvoiced frames change nothing', () => {
  const property = fc.property(reading, (pitches) => {
    expect(summarize(pitches.flatMap((hz) => [null, hz]).reverse())).toEqual(summarize(pitches));
  });
  fc.assert(property, SEEDED);
});

test('halving the voice and the range halves the median, and keeps spread and time in range', () => {
  const property = fc.property(reading, (pitches) => {
    const { medianHz, spreadSemitones, inRangePct } = summarize(pitches)!;
    const halved = summarize(
      pitches.map((hz) => hz / 2),
      { lowHz: 72.5, highHz: 100 },
    );
    expect(halved).toMatchObject({ medianHz: medianHz / 2, spreadSemitones, inRangePct });
  });
  fc.assert(property, SEEDED);
});

test('a wider range never holds less of the time', () => {
  const property = fc.property(reading, fc.nat(90), (pitches, extraHz) => {
    const wider = summarize(pitches, { lowHz: 145 - extraHz, highHz: 200 + extraHz })!;
    expect(wider.inRangePct).toBeGreaterThanOrEqual(summarize(pitches)!.inRangePct);
  });
  fc.assert(property, SEEDED);
});
