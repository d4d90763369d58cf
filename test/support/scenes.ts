import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { concat, harmonicTone, mix, silence, SPEAKING_DBFS } from './signals';

/** Phones and laptops deliver the same speech anywhere between these. */
export const MICROPHONE_LEVELS_DBFS = [-14, -26, -40, -54];
export const TRANSFORMER_GAINS = [0.3, 1, 0, 0.4, 0, 0.2];
export const MOTOR_GAINS = [1, 0.4, 0.2];

const ALONE_SEC = 2;

export const amplified = (samples: Float32Array, db: number): Float32Array => {
  const gain = 10 ** (db / 20);
  return samples.map((sample) => sample * gain);
};

export const looped = (samples: Float32Array, length: number): Float32Array =>
  new Float32Array(length).map((_, i) => samples[i % samples.length]);

/** A scene whose speech is at speaking level, as a 16-bit microphone delivers it at another. */
export function deliveredAt(scene: Float32Array, dbfs: number): Float32Array {
  const { max, min, round } = Math;
  const scale = 32768 * 10 ** ((dbfs - SPEAKING_DBFS) / 20);
  return scene.map((sample) => max(-32768, min(32767, round(sample * scale))) / 32768);
}

const padded = (speech: Float32Array) => concat(silence(ALONE_SEC), speech, silence(ALONE_SEC));

/** Both voices are at speaking level. The other is high where the speaker is low, and the reverse. */
type Voices = { speech: Float32Array; other: Float32Array };

export type Scene = {
  name: string;
  /** How far the result may move: the median in cents, and the spread in semitones. */
  limit: [number, number];
  takes: ((voices: Voices) => Float32Array)[];
};

const overTones = (pitchesHz: number[], gains: number[], underDb: number): Scene['takes'] =>
  pitchesHz.map((hz) => ({ speech }) => {
    const scene = padded(speech);
    return mix(scene, harmonicTone(hz, scene.length / SAMPLE_RATE_HZ, gains, SPEAKING_DBFS - underDb));
  });

const overTalker = (underDb: number): Scene['takes'] => [
  ({ speech, other }) => {
    const scene = padded(speech);
    return mix(scene, looped(amplified(other, -underDb), scene.length));
  },
];

function fallingHalfWay({ speech }: Voices): Float32Array {
  const half = speech.length >> 1;
  return padded(concat(speech.subarray(0, half), amplified(speech.subarray(half), -12)));
}

/** Ordinary rooms, each heard alone for two seconds before and after the speech. */
export const SCENES: Scene[] = [
  { name: 'Quiet room', limit: [3, 0.05], takes: [({ speech }) => padded(speech)] },
  { name: 'Hum, 16 dB under', limit: [5, 0.08], takes: overTones([50, 60], TRANSFORMER_GAINS, 16) },
  { name: 'Motor, 24 dB under', limit: [8, 0.12], takes: overTones([97, 143, 173], MOTOR_GAINS, 24) },
  { name: 'Motor, 16 dB under', limit: [20, 0.25], takes: overTones([97, 143, 173], MOTOR_GAINS, 16) },
  { name: 'Second talker, 26 dB under', limit: [4, 0.08], takes: overTalker(26) },
  { name: 'Second talker, 20 dB under', limit: [12, 0.3], takes: overTalker(20) },
  { name: 'Speech falls by 12 dB', limit: [15, 0.15], takes: [fallingHalfWay] },
];
