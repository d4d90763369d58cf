import { concat, hiss, mix, silence, voice, whiteNoise } from '../../support/signals';
import { wobbling } from '../../support/spokenSounds';
import { between, speechLike, summarize, trackAll, voicedShare, vowel, worstCents } from './support';

const swaying = (cents: number, perSec: number) => (seconds: number) =>
  cents * Math.sin(2 * Math.PI * perSec * seconds);

/** Three slow sways that never line up. */
function wandering(seconds: number): number {
  return swaying(12, 0.43)(seconds + 1) + swaying(7, 1.7)(seconds) + swaying(4, 5.9)(seconds);
}

const WOBBLES: [string, (seconds: number) => number][] = [
  ['a vibrato of ±30 cents', swaying(30, 5.5)],
  ['a tremor of ±8 cents', swaying(8, 5)],
  ['a sway of ±15 cents', swaying(15, 1)],
  ['no pattern', wandering],
];
const PITCHES_HZ = [65, 100, 120, 143, 200, 240, 400];

describe.each(WOBBLES)('a soft held note that wobbles with %s', (_, centsAt) => {
  const around = (hz: number) => (seconds: number) => hz * 2 ** (centsAt(seconds) / 1200);
  const note = (hz: number, seconds: number, dbfs: number) =>
    mix(voice(around(hz), seconds, dbfs), whiteNoise(seconds, dbfs - 30));

  it.each([-38, -54])('is read at %d dBFS before any speech', (dbfs) => {
    expect(PITCHES_HZ.filter((hz) => voicedShare(between(trackAll(note(hz, 3, dbfs)), 0.3)) < 1)).toEqual([]);
  });

  it.each([12, 20])('is read %d dB under the speech before it', (underDb) => {
    const speech = speechLike(170, 3);
    const isLost = (hz: number) => voicedShare(between(trackAll(speech, note(hz, 3, -26 - underDb)), 3.5)) < 1;
    expect(PITCHES_HZ.filter(isLost)).toEqual([]);
  });

  it('stays in the result when louder speech follows', () => {
    const speech = speechLike(220, 6);
    const frames = trackAll(note(100, 4, -44), silence(0.3), speech);
    expect(summarize(frames)!.voicedSec - summarize(trackAll(speech))!.voicedSec).toBeGreaterThan(3.6);
  });

  it('is read to the end of half a minute', () => {
    const frames = trackAll(note(120, 30, -40));
    expect(worstCents(between(frames, 0.3), around(120))).toBeLessThan(20);
  });
});

it.each([110, 250])('a "zzz" at %d Hz is a voice, though its hiss is 8 dB louder', (hz) => {
  const frames = trackAll(silence(0.5), mix(voice(wobbling(hz), 3, -30), hiss(3, -22)));
  expect(voicedShare(between(frames, 0.6))).toBeGreaterThan(0.95);
});

it.each<[string, Float32Array]>([
  ['cracks for an instant', vowel((t) => wobbling(138)(t) * (t % 2.5 > 2.47 ? 1.4 : 1), 9)],
  ['sinks a semitone and swells', concat(vowel(wobbling(138), 5, -32), vowel(wobbling(131), 4, -22))],
])('a long note that %s is not taken for a machine', (_, note) => {
  expect(summarize(trackAll(silence(1), note))!.voicedSec).toBeGreaterThan(8.6);
});
