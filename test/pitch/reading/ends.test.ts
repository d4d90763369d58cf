import { splitReading } from '../../../src/pitch';
import { tune } from '../../support/backgrounds';
import { amplified, deliveredAt } from '../../support/levels';
import { concat, mix, silence, tone, voice, whiteNoise } from '../../support/signals';
import { sentences, wobbling } from '../../support/spokenSounds';
import { secondsOf } from '../../support/staging';
import { interrupted } from '../../support/takes';
import { drift, summarize, trackAll } from '../detector/support';

const SPEECH = sentences(110, 20);
const ALONE = summarize(trackAll(SPEECH))!;

const leftOutOf = (...parts: Float32Array[]) => splitReading(trackAll(...parts)).leftOut;

test('the frames that are left out are those of the chime, and the rest are kept in order', () => {
  const frames = trackAll(SPEECH, tune(3, -20));
  const { kept, leftOut } = splitReading(frames);
  expect([...kept, ...leftOut]).toEqual(frames.filter(({ voiced }) => voiced));
  expect(leftOut[0].tMs / 1000).toBeCloseTo(secondsOf(SPEECH), 1);
});

test('a chime goes even when a word follows it', () => {
  const result = summarize(trackAll(SPEECH, tune(3, -20), SPEECH.subarray(0, 8000)));
  expect(drift(ALONE, result)[1]).toBeLessThan(0.2);
});

test.each([
  ['a last word that leaps an octave', [SPEECH, voice(wobbling(240), 0.7)]],
  ['a last sentence five semitones higher', [SPEECH, sentences(147, 3)]],
  ['a first sentence 15 dB louder', [amplified(sentences(110, 3, 2), 15), SPEECH]],
  ['a high voice in the middle', [interrupted(SPEECH, sentences(240, 3))]],
  ['a high voice for the last third', [SPEECH, sentences(240, 11)]],
  ['a high note after a few words', [sentences(110, 4), voice(wobbling(240), 1.5)]],
])('nothing is left out of %s', (_, parts) => {
  expect(leftOutOf(...parts)).toEqual([]);
});

describe.each([-32, -54])('with the reader at %d dBFS, a far louder sound', (dbfs) => {
  const ring = voice(wobbling(120, 60), 4, 4);

  test.each([
    ['before', concat(ring, silence(0.5), SPEECH)],
    ['after', concat(SPEECH, silence(0.5), ring)],
  ])("at the reader's own pitch goes from %s the passage", (_, sound) => {
    const { kept, leftOut } = splitReading(trackAll(deliveredAt(sound, dbfs)));
    expect(leftOut.length).toBeGreaterThan(390);
    expect(kept.length / 100).toBeGreaterThan(0.5 * ALONE.voicedSec);
  });

  test('in the middle takes nothing from the reader', () => {
    expect(summarize(trackAll(deliveredAt(interrupted(SPEECH, ring), dbfs)))!.voicedSec).toBeGreaterThan(
      ALONE.voicedSec + 3.5,
    );
  });
});

describe.each([
  ['exact', -120],
  ['blurred by noise', -42],
])('150 and 300 Hz from a generator, %s, are both in the result', (_, noiseDbfs) => {
  test.each([
    [[2.5, 5, 2.5], 0],
    [[2, 8], 0],
    [[8, 2], 0],
    [[3, 12, 3], 0],
    [[5, 5], 15],
    [[1, 1, 1, 1, 1, 1, 1, 1, 1, 1], -15],
  ])('in turns of %j s, with the second %d dB louder', (turnsSec, louderDb) => {
    const levelsDbfs = [-26 - Math.min(0, louderDb), -26 + Math.max(0, louderDb)];
    const turns = concat(...turnsSec.map((seconds, i) => tone(i % 2 ? 300 : 150, seconds, levelsDbfs[i % 2])));
    const result = summarize(trackAll(mix(turns, whiteNoise(secondsOf(turns), noiseDbfs))));
    expect(result!.spreadSemitones).toBeCloseTo(12, 0);
  });
});
