import { MOTOR_GAINS } from '../../support/backgrounds';
import { amplified } from '../../support/levels';
import { concat, harmonicTone, mix, silence, tone, whiteNoise, type Pitch } from '../../support/signals';
import { octaveAlternation, wobbling } from '../../support/spokenSounds';
import { between, drift, speechLike, summarize, trackAll, voicedShare, worstCents } from './support';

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
    ['a motor that wavers too much for its notch', motor(wobbling(170, 30), -40)],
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
    // It is hidden only from the first syllable that is 6 dB louder.
    expect(result!.voicedSec / alone.voicedSec).toBeGreaterThan(0.65);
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
