import { amplified } from '../../support/scenes';
import { atLevel, concat, mix, resonate, silence, tone, voice, whiteNoise } from '../../support/signals';
import { between, drift, speechLike, summarize, trackAll, voicedShare, vowel } from './support';

const dying = (samples: Float32Array) => samples.map((sample, i) => sample * Math.exp((-4 * i) / samples.length));
const voicedSec = (...parts: Float32Array[]) => summarize(trackAll(...parts))!.voicedSec;

describe.each([110, 220])('speech around %d Hz', (hz) => {
  const speech = speechLike(hz, 6, -40);
  const aloneSec = voicedSec(speech);

  it.each([
    ['a cough', dying(atLevel(resonate(whiteNoise(0.4), 500, 400), -8))],
    ['a knock', dying(tone(180, 0.08, -6))],
    ['one loud word', vowel((seconds) => 1.5 * hz * (1 - 0.3 * seconds), 0.5, -14)],
  ])('is all read on both sides of %s, or after it or before it', (_, noise) => {
    const event = concat(silence(0.1), noise, silence(0.1));
    expect(voicedSec(speech, event, speech)).toBeGreaterThan(0.97 * 2 * aloneSec);
    expect(voicedSec(event, speech)).toBeGreaterThan(0.95 * aloneSec);
    expect(voicedSec(speech, event)).toBeGreaterThan(0.95 * aloneSec);
  });

  it('stays in the result on both sides of a long, loud laugh', () => {
    const long = speechLike(hz, 12, -40);
    expect(voicedSec(long, speechLike(1.8 * hz, 2, -20), long)).toBeGreaterThan(0.95 * 2 * voicedSec(long));
  });

  it.each([6, 12, 15, -6])('is all read when it changes by %d dB, as the speaker moves', (db) => {
    expect(voicedSec(speech, amplified(speech, db))).toBeGreaterThan(0.93 * voicedSec(speech, speech));
  });

  it.each([-20, -35])('is found again within three seconds of a fall by %d dB', (db) => {
    const frames = trackAll(amplified(speech, 20), amplified(speech, 20 + db));
    expect(voicedShare(between(frames, 9))).toBeGreaterThan(0.9 * voicedShare(between(frames, 3, 6)));
  });

  it('is read when the speaker goes on an octave away and 6 dB softer', () => {
    const softer = speechLike(330 - hz, 6, -46);
    expect(voicedSec(speech, softer)).toBeGreaterThan(0.9 * (aloneSec + voicedSec(softer)));
  });

  it.each([
    ['a motor', voice(97, 8, -30)],
    ['a motor at the same pitch', voice(hz, 8, -30)],
    ['another talker', speechLike(330 - hz, 8, -34)],
  ])('has the same result after a long wait beside %s', (_, background) => {
    const loud = amplified(speech, 26);
    const [cents, semitones] = drift(
      summarize(trackAll(loud))!,
      summarize(trackAll(background, mix(loud, background))),
    );
    expect(cents).toBeLessThan(12);
    expect(semitones).toBeLessThan(0.3);
  });

  it('has the same result when another talker has the last word', () => {
    const result = summarize(trackAll(speech, speechLike(330 - hz, 5, -62)));
    expect(result).toEqual(summarize(trackAll(speech, silence(5))));
  });

  it('leaves a far fainter talker unvoiced as it happens', () => {
    expect(voicedShare(between(trackAll(speech, speechLike(330 - hz, 1, -60)), 6))).toBe(0);
  });
});
