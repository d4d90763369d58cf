import { summarizeReading } from '../../../src/pitch';
import { harmonicTone, mix, tone, voice, whiteNoise } from '../../support/signals';
import { between, sawtoothGains, spaced, trackAll, vowel, worstCents } from './support';

const PITCHES_HZ = spaced(60, 500, 24);
const SECONDS = 0.3;
/** The filters are still settling in the very first window of a stream. */
const SETTLED_SEC = 0.03;

function pitchesMisread(sound: (hz: number) => Float32Array, maxCents: number, pitchesHz = PITCHES_HZ): number[] {
  return pitchesHz.filter((hz) => worstCents(between(trackAll(sound(hz)), SETTLED_SEC), hz) > maxCents);
}

const clip = (samples: Float32Array) => samples.map((sample) => (sample > 1 ? 1 : sample < -1 ? -1 : sample));

describe('a steady sound from 60 to 500 Hz, both included', () => {
  it.each([
    ['a sine', [1]],
    ['a sawtooth', sawtoothGains(30)],
    ['odd harmonics only', [1, 0, 0.33, 0, 0.2, 0, 0.14]],
    ['equal harmonics', [1, 1, 1, 1, 1, 1]],
    ['a missing fundamental under equal harmonics', [0, 1, 1, 1, 1]],
    ['a missing fundamental under two harmonics', [0, 1, 0.7]],
    ['a weak fundamental', [0.1, 1, 0.7, 0.5]],
    ['a dominant second harmonic', [0.3, 1, 0.3, 0.1]],
    ['a second harmonic four times the fundamental', [0.25, 1]],
    ['a dominant third harmonic', [0.2, 0.2, 1, 0.2]],
  ])('reads within 5 cents as %s', (_, gains) => {
    expect(pitchesMisread((hz) => harmonicTone(hz, SECONDS, gains), 5)).toEqual([]);
  });

  it.each([
    ['ah', [700, 1200]],
    ['ee', [300, 2300]],
    ['oh', [450, 800]],
  ])('reads within 5 cents as the vowel "%s"', (_, formantsHz) => {
    expect(pitchesMisread((hz) => vowel(hz, SECONDS, -26, formantsHz), 5)).toEqual([]);
  });

  it.each([0, 6, 12])('keeps its pitch when clipped from %d dBFS', (dbfs) => {
    expect(pitchesMisread((hz) => clip(tone(hz, SECONDS, dbfs)), 5)).toEqual([]);
    expect(pitchesMisread((hz) => clip(voice(hz, SECONDS, dbfs)), 5)).toEqual([]);
  });

  it('keeps its pitch when gain carries it past full scale', () => {
    expect(pitchesMisread((hz) => voice(hz, SECONDS, 12), 5)).toEqual([]);
  });

  it.each([-0.5, 0.05, 0.9])('keeps its pitch on a DC offset of %d', (offset) => {
    expect(pitchesMisread((hz) => voice(hz, SECONDS).map((sample) => sample + offset), 5)).toEqual([]);
  });

  it.each([
    ['a sine', [1]],
    ['a dominant second harmonic', [0.3, 1, 0.3, 0.1]],
  ])('reads within 20 cents as %s 20 dB above white noise', (_, gains) => {
    const noisy = (hz: number) => mix(harmonicTone(hz, SECONDS, gains), whiteNoise(SECONDS, -46));
    expect(pitchesMisread(noisy, 20, spaced(65, 490, 16))).toEqual([]);
  });
});

describe.each([
  ['a sine', tone],
  ['a voice', voice],
  ['a vowel', vowel],
])('%s that moves', (_, sound) => {
  it.each([
    [62, 1],
    [120, 1],
    [240, 1],
    [125, -1],
    [490, -1],
  ])('is within 20 cents at each frame time, gliding from %d Hz at %d octave a second', (fromHz, octavesPerSec) => {
    const pitch = (seconds: number) => fromHz * 2 ** (octavesPerSec * seconds);
    expect(worstCents(trackAll(sound(pitch, 1)), pitch)).toBeLessThan(20);
  });

  it.each([
    [70, 50],
    [110, 100],
    [220, 100],
    [440, 100],
  ])('is within 20 cents at each frame time, with 6 Hz vibrato around %d Hz of ±%d cents', (centreHz, cents) => {
    const pitch = (seconds: number) => centreHz * 2 ** ((cents / 1200) * Math.sin(2 * Math.PI * 6 * seconds));
    expect(worstCents(trackAll(sound(pitch, 0.6)), pitch)).toBeLessThan(20);
  });
});

it.each([300, 380, 400])('a %d Hz sound without its first two harmonics is read', (hz) => {
  expect(pitchesMisread(() => harmonicTone(hz, SECONDS, [0, 0, 1, 1, 1]), 5, [hz])).toEqual([]);
});

it.each([65, 90])('a long, wide vibrato around %d Hz stays within 35 cents', (centreHz) => {
  const pitch = (seconds: number) => centreHz * 2 ** (Math.sin(2 * Math.PI * 6 * seconds) / 12);
  expect(worstCents(between(trackAll(vowel(pitch, 4)), SETTLED_SEC), pitch)).toBeLessThan(35);
});

describe("a tone on a range's edge", () => {
  it.each([60, 85, 145, 200, 255, 490])('is inside it at %d Hz, and outside it one hertz beyond', (edgeHz) => {
    const [below, above] = [
      { lowHz: edgeHz - 10, highHz: edgeHz },
      { lowHz: edgeHz, highHz: edgeHz + 10 },
    ];
    const percents = (sound: Float32Array) =>
      [below, above].map((range) => summarizeReading(trackAll(sound), range)!.inRangePct);

    expect(percents(tone(edgeHz, 5))).toEqual([100, 100]);
    expect(percents(voice(edgeHz, 5))).toEqual([100, 100]);
    expect(percents(tone(edgeHz + 1, 5))).toEqual([0, 100]);
  });
});
