import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { atLevel, concat, harmonicTone, mix, seededRandom, silence, SPEAKING_DBFS, tone, voice } from './signals';

const { exp, PI, sin } = Math; // Global lookups are slow inside Jest's sandbox.

export const TRANSFORMER_GAINS = [0.3, 1, 0, 0.4, 0, 0.2];
export const MOTOR_GAINS = [1, 0.4, 0.2];

/** Makes that many seconds of a sound that goes on behind the speaker. */
export type Background = (seconds: number) => Float32Array;

export const looped = (samples: Float32Array, length: number): Float32Array =>
  new Float32Array(length).map((_, i) => samples[i % samples.length]);

export const hum =
  (mainsHz: number, underDb: number): Background =>
  (seconds) =>
    harmonicTone(mainsHz, seconds, TRANSFORMER_GAINS, SPEAKING_DBFS - underDb);

/** Its speed wavers by up to `cents`, in two sways that never line up. */
export function motor(hz: number, underDb: number, cents = 0): Background {
  const pitch = (t: number) => hz * 2 ** ((cents * (0.7 * sin(2.3 * t) + 0.3 * sin(7.1 * t))) / 1200);
  return (seconds) => harmonicTone(cents ? pitch : hz, seconds, MOTOR_GAINS, SPEAKING_DBFS - underDb);
}

/** A slow tune of notes with vibrato. */
export const music =
  (underDb: number): Background =>
  (seconds) => {
    const random = seededRandom(5);
    const notes = Array.from({ length: Math.ceil(seconds / 0.8) }, () => 220 * 2 ** (Math.floor(13 * random()) / 12));
    const pitch = (t: number) => notes[Math.floor(t / 0.8)] * 2 ** ((25 * sin(2 * PI * 5.5 * t)) / 1200);
    return voice(pitch, seconds, SPEAKING_DBFS - underDb);
  };

const decaying = (note: Float32Array, perSec: number) =>
  note.map((sample, i) => sample * exp((-perSec * i) / SAMPLE_RATE_HZ));

const chime = (hz: number) => decaying(harmonicTone(hz, 0.25, [1, 0.3, 0.1, 0.2]), 8);

/** Three seconds each, and louder than the speaker: beeps, a pair of tones, a trill and a tune. */
export const rings = (): Float32Array[] =>
  [
    concat(...[1, 2, 3, 4, 5].flatMap(() => [tone(425, 0.45), silence(0.15)])),
    mix(tone(440, 3), tone(480, 3)),
    tone((t) => (t % 0.1 < 0.05 ? 400 : 450), 3),
    concat(...[0, 2, 4, 7, 4, 2, 0, 4, 7, 9, 7, 4].map((step) => chime(262 * 2 ** (step / 12)))),
  ].map((ring) => atLevel(ring, SPEAKING_DBFS + 8));

/** Struck notes that overlap as they die away, each a little unsteady, like a doorbell's or a music box's. */
export function tune(seconds: number, dbfs: number): Float32Array {
  const noteSec = 0.4;
  const notes = Array.from({ length: Math.floor(seconds / noteSec) }, (_, index) => {
    const hz = 330 * 2 ** ([0, 4, 7, 4, 2, 5, 7][index % 7] / 12);
    const note = harmonicTone((t) => hz * 2 ** ((12 * sin(29 * t + index)) / 1200), 2 * noteSec, [1, 0.3, 0.1]);
    return concat(silence(index * noteSec), decaying(note, 5));
  });
  return atLevel(notes.reduce(mix, silence(seconds)), dbfs);
}
