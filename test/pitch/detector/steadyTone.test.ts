import { amplified, MOTOR_GAINS, TRANSFORMER_GAINS } from '../../support/scenes';
import { concat, harmonicTone, mix, silence, tone, voice, whiteNoise, type Pitch } from '../../support/signals';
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
    ['a dominant third harmonic', [0.2, 0.1, 1, 0, 0.3]],
    ['a buzz', sawtoothGains(20)],
  ])('is gone within a quarter of a second as %s, on or off frequency', (_, gains) => {
    const heardHz = [49.5, 50, 50.2, 59.7, 60, 60.5].filter(
      (mainsHz) => voicedShare(between(trackAll(hum(mainsHz, 2, -35.1, gains)), 0.25)) > 0,
    );
    expect(heardHz).toEqual([]);
  });

  it.each([-36, -40, -44])('gives no result in half a minute at %d dBFS over room noise', (dbfs) => {
    const frames = trackAll(mix(hum(59.9, 30, dbfs), whiteNoise(30, -55)));
    expect(summarize(frames)).toBeNull();
    expect(voicedShare(frames)).toBeLessThan(0.01);
  });

  it('is followed when it starts late, grows, stops and comes back on another grid', () => {
    const frames = trackAll(silence(1), hum(60, 2, -44), hum(60, 2, -37), silence(1), hum(50, 2, -38));
    expect(voicedShare(frames)).toBeLessThan(0.05);
    expect(voicedShare(between(frames, 5, 6))).toBe(0);
  });
});

describe('mains hum under speech', () => {
  it.each([
    [110, 50.2, -36],
    [120, 60, -36],
    [100, 49.9, -42],
    [220, 59.7, -36],
    [220, 50, -42],
  ])('does not move the numbers of a %d Hz voice, at %d Hz and %d dBFS', (hz, mainsHz, dbfs) => {
    const speech = concat(silence(0.3), speechLike(hz, 12));
    const clean = summarize(trackAll(speech))!;
    const hummed = summarize(trackAll(mix(speech, hum(mainsHz, 12.3, dbfs))))!;

    for (const key of ['medianHz', 'p10Hz', 'p90Hz'] as const) expect(hummed[key] / clean[key]).toBeCloseTo(1, 2);
    expect(Math.abs(hummed.voicedSec - clean.voicedSec)).toBeLessThan(0.3);
  });

  it.each([110, 220])('is cancelled from the first pause on when a %d Hz voice starts at once', (hz) => {
    const speech = speechLike(hz, 4);
    const clean = between(trackAll(speech), 0.6);
    const hummed = between(trackAll(mix(speech, hum(59.7, 4, -36))), 0.6);
    const changed = hummed.filter(
      (frame, i) => (frame.voiced || clean[i].voiced) && worstCents([frame], clean[i].hz ?? 1) > 20,
    );

    expect(changed.length / hummed.length).toBeLessThan(0.02);
  });

  it('stays cancelled through a long note with no pause', () => {
    const frames = trackAll(mix(concat(silence(1), voice(170, 4), silence(1)), hum(60.2, 6, -36)));
    expect(worstCents(between(frames, 1.03, 4.97), 170)).toBeLessThan(10);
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
    expect(cents).toBeLessThan(20);
    expect(semitones).toBeLessThan(0.25);
    expect(result!.voicedSec).toBeLessThan(alone.voicedSec + 0.3);
  });

  it('stays out of the result when it is nearly as loud as a loud voice, but goes on under it', () => {
    const result = summarize(trackAll(mix(amplified(speech, 12), motor(207, -20))));
    expect(result!.voicedSec / alone.voicedSec).toBeCloseTo(0.95, 1);
  });

  it('adds nothing to the result while it is being learned in a pause', () => {
    const withPause = concat(speechLike(150, 4), silence(2), speechLike(150, 4));
    const voicedSec = (sound: Float32Array) => summarize(trackAll(sound))!.voicedSec;
    const starting = concat(silence(4.5), motor(150, -38));
    expect(voicedSec(mix(withPause, starting)) - voicedSec(withPause)).toBeLessThan(0.1);
  });

  it('is unvoiced within half a second when it starts under a speaker who has fallen silent', () => {
    expect(voicedShare(between(trackAll(speechLike(150, 4), motor(143)), 4.5))).toBe(0);
  });

  it('is read when it follows a speaker at their own level', () => {
    expect(worstCents(between(trackAll(speechLike(150, 4), tone(220, 5)), 4.05), 220)).toBeLessThan(5);
  });
});
