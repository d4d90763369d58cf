import { MOTOR_GAINS, TRANSFORMER_GAINS } from '../../support/backgrounds';
import { amplified } from '../../support/levels';
import { concat, harmonicTone, mix, silence, tone, voice, whiteNoise, type Pitch } from '../../support/signals';
import { octaveAlternation, sentences, wobbling } from '../../support/spokenSounds';
import { between, drift, sawtoothGains, speechLike, summarize, trackAll, voicedShare, worstCents } from './support';

/** Drifts a little, as a grid does. */
function hum(mainsHz: number, seconds: number, dbfs: number, gains = TRANSFORMER_GAINS): Float32Array {
  return harmonicTone((time) => mainsHz + 0.005 * time, seconds, gains, dbfs);
}

describe('mains hum alone', () => {
  it.each([
    ['a transformer', TRANSFORMER_GAINS],
    ['the bare mains frequency', [1]],
    ['the second harmonic alone', [0, 1]],
    ['odd harmonics', [1, 0, 0.6, 0, 0.4]],
    ['a buzz', sawtoothGains(20)],
  ])('is gone after half a second as %s, on or off frequency', (_, gains) => {
    const heardHz = [49.5, 50, 50.2, 59.7, 60, 60.5].filter(
      (mainsHz) => voicedShare(between(trackAll(hum(mainsHz, 2, -35.1, gains)), 0.55)) > 0,
    );
    expect(heardHz).toEqual([]);
  });

  it.each([-36, -40, -44])('gives no result in half a minute at %d dBFS over room noise', (dbfs) => {
    const frames = trackAll(mix(hum(59.9, 30, dbfs), whiteNoise(30, -55)));
    expect(summarize(frames)).toBeNull();
    expect(voicedShare(frames)).toBeLessThan(0.02);
  });

  it('is gone three seconds after it starts late', () => {
    expect(voicedShare(between(trackAll(silence(4), hum(60, 6, -38)), 7.5))).toBe(0);
  });
});

describe('mains hum under speech', () => {
  it.each([
    [110, 50.2, -36],
    [120, 60, -36],
    [100, 49.9, -42],
    [220, 59.7, -36],
    [220, 50, -42],
  ])('hardly moves the result of a %d Hz voice, at %d Hz and %d dBFS', (hz, mainsHz, dbfs) => {
    const speech = concat(silence(0.3), sentences(hz, 30));
    const hummed = summarize(trackAll(mix(speech, hum(mainsHz, 34, dbfs))));
    const [cents, semitones] = drift(summarize(trackAll(speech))!, hummed);
    expect(cents).toBeLessThan(15);
    // Until the hum is hidden, a first syllable an octave above it reads an octave low.
    expect(semitones).toBeLessThan(0.5);
  });

  it('stays hidden through a long note with no pause', () => {
    const frames = trackAll(mix(concat(silence(1), voice(170, 4), silence(1)), hum(60.2, 6, -36)));
    expect(worstCents(between(frames, 1.6, 4.97), 170)).toBeLessThan(15);
    expect(voicedShare(between(frames, 5.05))).toBe(0);
  });
});

describe('a steady tone is not taken for hum', () => {
  it.each([100, 120, 220])('at %d Hz and speaking level, for a minute', (hz) => {
    expect(worstCents(trackAll(tone(hz, 60)), hz)).toBeLessThan(5);
  });

  it.each([60, 100, 120])('at %d Hz, as soft as −33 dBFS', (hz) => {
    expect(worstCents(between(trackAll(tone(hz, 3, -33)), 0.03), hz)).toBeLessThan(5);
    expect(worstCents(trackAll(voice(hz, 3, -33)), hz)).toBeLessThan(5);
  });

  it.each([100, 120])('at %d Hz, once it has faded in', (hz) => {
    const fadingIn = tone(hz, 5, -30).map((sample, i) => (i < 48000 ? (sample * i) / 48000 : sample));
    expect(worstCents(between(trackAll(fadingIn), 3), hz)).toBeLessThan(10);
  });

  it.each([96, 104, 116, 124])('at %d Hz, even as faint as hum', (hz) => {
    expect(worstCents(trackAll(tone(hz, 2, -40)), hz)).toBeLessThan(5);
  });
});

describe('a steady tone at any pitch', () => {
  const speech = concat(silence(2), speechLike(150, 10), silence(2));
  const alone = summarize(trackAll(speech))!;
  const motor = (pitch: Pitch, dbfs = -42) => harmonicTone(pitch, 14, MOTOR_GAINS, dbfs);

  it.each<[string, Float32Array]>([
    ['a low motor', motor(71)],
    ['a high whine', tone(437, 14, -42)],
    ['a motor only 8 dB under the voice', motor(207, -34)],
    ['a motor in a noisy room', mix(motor(131), whiteNoise(14, -54))],
    ['a motor whose speed drifts', motor((seconds) => 187 * (1 + 0.001 * Math.sin(seconds / 2)))],
    ['a loud motor that stops before the first word', motor(113, -26).subarray(0, 24000)],
    ['a motor that starts half-way', concat(silence(7), motor(113))],
  ])('stays out of the result as %s', (_, background) => {
    const result = summarize(trackAll(mix(speech, background)));
    const [cents, semitones] = drift(alone, result);
    expect(cents).toBeLessThan(25);
    expect(semitones).toBeLessThan(0.3);
    expect(result!.voicedSec).toBeLessThan(alone.voicedSec + 0.3);
  });

  it('stays out of the result when it is nearly as loud as a loud voice, but goes on under it', () => {
    const result = summarize(trackAll(mix(amplified(speech, 12), motor(207, -20))));
    expect(result!.voicedSec / alone.voicedSec).toBeGreaterThan(0.8);
    expect(result!.p90Hz).toBeLessThan(1.02 * alone.p90Hz);
  });

  it('is hidden on Live between the words, and shows again three seconds after the last', () => {
    const frames = trackAll(mix(concat(silence(2), speechLike(220, 4), silence(8)), motor(143)));
    expect(between(frames, 2.5, 8.5).filter(({ hz }) => hz && hz < 160)).toEqual([]);
    expect(worstCents(between(frames, 9.3), 143)).toBeLessThan(5);
  });

  it('stays hidden under the floor once it has been talked over, even if it wavers', () => {
    const frames = trackAll(mix(concat(silence(2), speechLike(220, 4), silence(8)), motor(wobbling(143), -48)));
    expect(voicedShare(between(frames, 6))).toBe(0);
  });

  it('does not hide a louder voice at its own pitch', () => {
    const sound = concat(silence(2), speechLike(220, 4), tone(wobbling(143), 4, -28), silence(4));
    expect(voicedShare(between(trackAll(mix(sound, motor(143))), 6.05, 9.95))).toBe(1);
  });

  it('gives no result of its own when the speaker says too little', () => {
    expect(summarize(trackAll(mix(concat(silence(4), speechLike(220, 2), silence(8)), motor(143))))).toBeNull();
  });

  it('is read when it follows a speaker at their own level', () => {
    expect(worstCents(between(trackAll(speechLike(150, 4), tone(220, 5)), 4.05), 220)).toBeLessThan(5);
  });
});

describe('a reading of nothing but tones', () => {
  const words = speechLike(110, 2, -20);

  it.each([
    ['before', [words, octaveAlternation(10)]],
    ['after', [octaveAlternation(10), words]],
    ['on both sides', [words, octaveAlternation(10), words]],
  ])('gives their result with a few words %s', (_, parts) => {
    expect(summarize(trackAll(...parts))).toMatchObject({ p10Hz: 150, p90Hz: 300, spreadSemitones: 12 });
  });

  it('gives their result when louder words follow one steady tone without a pause', () => {
    expect(summarize(trackAll(tone(220, 6, -32), words))).toMatchObject({ medianHz: 220, spreadSemitones: 0 });
  });

  it('keeps both tones in a noisy room, where only some of the frames are exact', () => {
    for (const dbfs of [-70, -60, -50, -40]) {
      expect(summarize(trackAll(mix(octaveAlternation(10), whiteNoise(10, dbfs))))!.spreadSemitones).toBeCloseTo(12, 0);
    }
  });
});
