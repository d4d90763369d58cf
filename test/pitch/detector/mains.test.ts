import { TRANSFORMER_GAINS } from '../../support/backgrounds';
import { concat, harmonicTone, mix, silence, tone, voice, whiteNoise } from '../../support/signals';
import { sentences, wobbling } from '../../support/spokenSounds';
import { between, drift, sawtoothGains, summarize, trackAll, voicedShare, vowel, worstCents } from './support';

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
    ['one led by its third harmonic', [0.2, 0.4, 1, 0.2, 0.3]],
    ['one led by its fourth', [0.1, 0.3, 0.1, 1, 0, 0.2]],
    ['a buzz', sawtoothGains(20)],
  ])('is never voiced as %s, on or off frequency', (_, gains) => {
    const heardHz = [49.5, 50, 50.2, 59.7, 60, 60.5].filter(
      (mainsHz) => voicedShare(trackAll(hum(mainsHz, 2, -35.1, gains))) > 0,
    );
    expect(heardHz).toEqual([]);
  });

  it.each([-36, -40, -44])('gives no result in half a minute at %d dBFS over room noise', (dbfs) => {
    const frames = trackAll(mix(hum(59.9, 30, dbfs), whiteNoise(30, -55)));
    expect(summarize(frames)).toBeNull();
    expect(voicedShare(frames)).toBeLessThan(0.02);
  });

  it('is not shown as 60 Hz when it starts late', () => {
    expect(voicedShare(between(trackAll(silence(4), hum(60, 6, -38)), 4.1))).toBe(0);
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
    expect(semitones).toBeLessThan(0.3);
  });

  it('stays hidden through a long note with no pause', () => {
    const frames = trackAll(mix(concat(silence(1), voice(170, 4), silence(1)), hum(60.2, 6, -36)));
    expect(worstCents(between(frames, 1.6, 4.97), 170)).toBeLessThan(15);
    expect(voicedShare(between(frames, 5.05))).toBe(0);
  });
});

describe.each([-14, -26, -40])('an "aah" at %d dBFS, on a harmonic of hum that is 16 dB under it,', (dbfs) => {
  it.each([
    [235, 60],
    [240, 60],
    [200, 50],
  ])('keeps its octave at %d Hz beside %d', (hz, mainsHz) => {
    const frames = trackAll(mix(concat(silence(1), vowel(wobbling(hz, 10), 8, dbfs)), hum(mainsHz, 9, dbfs - 16)));
    expect(worstCents(between(frames, 1.3), hz)).toBeLessThan(50);
  });
});

describe('a steady tone is not taken for hum', () => {
  it.each([100, 120])('at %d Hz and as faint as hum, when it begins after Start', (hz) => {
    for (const sound of [tone, voice]) {
      expect(worstCents(between(trackAll(whiteNoise(0.5, -70), sound(hz, 10, -37)), 0.55), hz)).toBeLessThan(5);
    }
  });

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
    expect(worstCents(between(trackAll(tone(hz, 2, -40)), 0.1), hz)).toBeLessThan(5);
  });
});
