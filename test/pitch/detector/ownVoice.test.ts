import { music } from '../../support/backgrounds';
import { amplified, deliveredAt } from '../../support/levels';
import { withFadedEndings } from '../../support/practice';
import { atLevel, concat, mix, resonate, silence, tone, voice, whiteNoise } from '../../support/signals';
import { sentences, wobbling } from '../../support/spokenSounds';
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

  it.each([6, 12, 18, -6, -18])('is all read when it changes by %d dB, as the speaker moves', (db) => {
    expect(voicedSec(speech, amplified(speech, db))).toBeGreaterThan(0.93 * voicedSec(speech, speech));
  });

  it('is read when the speaker goes on an octave away and 6 dB softer', () => {
    const softer = speechLike(330 - hz, 6, -46);
    expect(voicedSec(speech, softer)).toBeGreaterThan(0.9 * (aloneSec + voicedSec(softer)));
  });

  it.each([
    ['a motor', voice(97, 8, -30)],
    ['a motor at the same pitch', voice(hz, 8, -30)],
  ])('has the same result after a long wait beside %s', (_, background) => {
    const loud = amplified(speech, 26);
    const [cents, semitones] = drift(
      summarize(trackAll(loud))!,
      summarize(trackAll(background, mix(loud, background))),
    );
    expect(cents).toBeLessThan(12);
    expect(semitones).toBeLessThan(0.3);
  });

  it('has the same result when a far fainter talker has the last word', () => {
    const result = summarize(trackAll(speech, speechLike(330 - hz, 5, -72)));
    expect(result).toEqual(summarize(trackAll(speech, silence(5))));
  });

  it('leaves a far fainter talker unvoiced as it happens', () => {
    expect(voicedShare(between(trackAll(speech, speechLike(330 - hz, 1, -76)), 6))).toBe(0);
  });
});

describe.each([-26, -54])('between two stretches of speech at %d dBFS', (dbfs) => {
  const speech = sentences(140, 5);
  const swelling = (sound: Float32Array, dbPerSec: number) =>
    sound.map((sample, i) => sample * 10 ** ((dbPerSec * i) / 16000 / 20));
  const keptSec = (...parts: Float32Array[]) => voicedSec(deliveredAt(concat(speech, ...parts, speech), dbfs));
  const speechSec = keptSec();

  it.each<[string, (hz: number) => Float32Array]>([
    ['a long note', (hz) => vowel(wobbling(hz), 6)],
    ['a soft long note', (hz) => vowel(wobbling(hz), 6, -42)],
    ['a note that swells', (hz) => swelling(voice(wobbling(hz), 6, -40), 4)],
    ['a note that fades', (hz) => swelling(voice(wobbling(hz), 6, -18), -4)],
    ['a wide vibrato', (hz) => voice((t) => hz * 2 ** (Math.sin(35 * t) / 12), 6)],
    ['a soft note and then a loud one', (hz) => concat(voice(wobbling(hz), 4, -38), voice(wobbling(1.3 * hz), 2))],
  ])('%s is never taken for a machine', (_, sound) => {
    expect([100, 143, 300].filter((hz) => keptSec(sound(hz)) - speechSec < 5.8)).toEqual([]);
  });
});

it("a singer's median is that of their notes, loud and soft", () => {
  const notes = [196, 208, 220, 247, 294, 277, 262].map((hz, index) =>
    vowel(wobbling(hz, 40), 1.5, hz < 240 ? -20 : -26 - 2 * index),
  );
  const result = summarize(trackAll(...notes))!;
  expect(Math.abs(1200 * Math.log2(result.medianHz / 247))).toBeLessThan(12);
  expect(result.voicedSec).toBeGreaterThan(10.2);
});

it.each([215, 240])('phrases around %d Hz that sink and fade at their ends are not taken for a talker', (hz) => {
  const speech = sentences(hz, 24, 2);
  expect(voicedSec(withFadedEndings(speech, 15))).toBeGreaterThan(0.97 * voicedSec(speech));
});

it('a breathy note is read to its end', () => {
  const note = mix(voice(wobbling(170), 8), whiteNoise(8, -28));
  expect(voicedShare(between(trackAll(silence(1), note), 1.1))).toBeGreaterThan(0.95);
});

it("a word's echoes in the pauses do not make a talker of a softer voice", () => {
  const echoing = (speech: Float32Array) => mix(speech, amplified(concat(silence(0.15), speech), -20));
  const [first, second] = [sentences(110, 10), sentences(160, 10, 2)].map(echoing);
  expect(voicedSec(first, amplified(second, -15))).toBeGreaterThan(0.95 * voicedSec(first, second));
});

it('faint music before and after a speaker who never pauses stays out', () => {
  const speech = voice((t) => 110 * 2 ** (Math.sin(5 * t) / 4), 10);
  const around = music(28)(4);
  expect(voicedSec(deliveredAt(concat(around, speech, around), -14))).toBeCloseTo(10, 0);
});
