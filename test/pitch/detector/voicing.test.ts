import { semitonesBetween } from '../../../src/pitch';
import type { PitchFrame } from '../../../src/types';
import { filtered } from '../../support/acoustics';
import { atLevel, harmonicTone, hiss, mix, resonate, silence, tone, voice, whiteNoise } from '../../support/signals';
import { between, speechLike, trackAll, voicedShare, worstCents } from './support';

const fan = (seconds: number, dbfs: number) => atLevel(filtered(whiteNoise(seconds), 'lowPass', 600), dbfs);

describe('clarity', () => {
  const roughly = (noiseDbfs: number) => between(trackAll(silence(0.5), mix(voice(150, 2), fan(2, noiseDbfs))), 0.55);
  const meanClarity = (frames: PitchFrame[]) => frames.reduce((sum, { clarity }) => sum + clarity, 0) / frames.length;

  it('is near 1 for an exact tone, and falls as noise is mixed in', () => {
    expect(meanClarity(roughly(-80))).toBeGreaterThan(0.995);
    expect(meanClarity(roughly(-36))).toBeCloseTo(0.95, 1);
    expect(meanClarity(roughly(-36))).toBeLessThan(0.98);
  });

  it('divides voiced from unvoiced at 0.85', () => {
    const frames = [-32, -31, -30].flatMap(roughly);
    const voicedBetween = (low: number, high: number) =>
      voicedShare(frames.filter(({ clarity }) => clarity >= low && clarity < high));

    expect(voicedBetween(0.82, 0.85)).toBe(0);
    expect(voicedBetween(0.85, 0.87)).toBeGreaterThan(0.8);
  });
});

describe('the −45 dBFS floor', () => {
  it.each([-6, -26, -60])('lets a tone 2 dB above it through after speech at %d dBFS', (dbfs) => {
    expect(voicedShare(between(trackAll(speechLike(170, 4, dbfs), tone(220, 5, -43)), 4.05))).toBe(1);
  });

  it('holds again for a steady tone once the speaker has stopped', () => {
    expect(voicedShare(between(trackAll(speechLike(170, 4), tone(220, 8, -47)), 7.6))).toBe(0);
  });

  it.each([
    [22, true],
    [34, false],
  ])('has a voice %d dB under a faint speaker voiced: %s', (underDb, isVoiced) => {
    const frames = trackAll(speechLike(170, 4, -40), speechLike(170, 2, -40 - underDb));
    expect(voicedShare(between(frames, 4)) > 0.5).toBe(isVoiced);
  });

  it.each([
    ['a steady tone', tone(330, 2, -44)],
    ['noise', fan(2, -70)],
  ])('is not moved by %s', (_, sound) => {
    expect(voicedShare(between(trackAll(sound, silence(0.2), tone(220, 2, -47)), 2.2))).toBe(0);
  });
});

describe('a faint tone', () => {
  it.each([
    ['a hiss', hiss(2, -30)],
    ['a soft hiss', hiss(2, -42)],
    ['a breath', atLevel(resonate(whiteNoise(2), 1200, 800), -36)],
  ])('is not lifted over the floor by %s', (_, noise) => {
    expect([130, 220].map((hz) => voicedShare(trackAll(mix(noise, tone(hz, 2, -48)))))).toEqual([0, 0]);
  });

  it('gives no pitch to a hiss that is far louder', () => {
    expect(voicedShare(trackAll(mix(hiss(2, -26), tone(220, 2, -40))))).toBe(0);
  });
});

describe("the room's noise", () => {
  it('is discounted, so that a voice only 6 dB louder keeps most of its frames', () => {
    const speech = speechLike(110, 10);
    const kept = voicedShare(trackAll(mix(speech, fan(10, -32)))) / voicedShare(trackAll(speech));
    expect(kept).toBeGreaterThan(0.55);
  });

  it("is discounted only during speech, and not far below the speaker's pitch", () => {
    const clarityAfter = (pauseSec: number, hz = 220) => {
      const rough = mix(voice(hz, 1, -26), fan(1, -34)).subarray(0, 1600);
      const frames = trackAll(mix(speechLike(220, 6), fan(6, -34)), fan(pauseSec, -34), rough);
      return Math.max(...between(frames, 6 + pauseSec).map(({ clarity }) => clarity));
    };
    expect(clarityAfter(0.5)).toBe(1);
    expect(clarityAfter(3.5)).toBeLessThan(1);
    expect(clarityAfter(0.5, 100)).toBeLessThan(1);
  });

  it('does not hide a tone that follows it at the same level', () => {
    expect(worstCents(between(trackAll(fan(3, -30), tone(200, 1, -30)), 3.3), 200)).toBeLessThan(5);
  });
});

describe('an octave in doubt', () => {
  it('gives no pitch, and not the second harmonic', () => {
    const weakOddHarmonics = harmonicTone(100, 1, [0.045, 1, 0.15, 0.5, 0.15, 0.3, 0.15, 0.2]);
    const frames = trackAll(silence(0.3), mix(weakOddHarmonics, whiteNoise(1, -32)));
    expect(frames.filter(({ hz }) => hz !== null && hz > 150).length).toBeLessThan(20);
  });
});

describe('a single frame that jumps over 5 semitones', () => {
  it.each([
    [200, 300],
    [300, 450],
    [400, 260],
  ])('never comes out of a %d Hz tone that blips to %d Hz', (hz, blipHz) => {
    const frames = trackAll(tone((seconds) => (seconds % 0.103 < 0.012 ? blipHz : hz), 3));
    const jumps = frames.filter((frame, i) => {
      const neighbours = [frames[i - 1]?.hz, frames[i + 1]?.hz].flatMap((other) => other ?? []);
      const isFar = (other: number) => Math.abs(semitonesBetween(other, frame.hz!)) > 5;
      return frame.voiced && neighbours.length > 0 && neighbours.every(isFar);
    });

    expect(jumps).toEqual([]);
    expect(voicedShare(frames)).toBeGreaterThan(0.7);
  });
});
