import { SPEAKING_DBFS } from './signals';

/** Phones and laptops deliver the same speech anywhere between these. */
export const MICROPHONE_LEVELS_DBFS = [-14, -26, -40, -54];

export const amplified = (samples: Float32Array, db: number): Float32Array => {
  const gain = 10 ** (db / 20);
  return samples.map((sample) => sample * gain);
};

/** A scene whose speech is at speaking level, as a 16-bit microphone delivers it at another. */
export function deliveredAt(scene: Float32Array, dbfs: number): Float32Array {
  const { max, min, round } = Math;
  const scale = 32768 * 10 ** ((dbfs - SPEAKING_DBFS) / 20);
  return scene.map((sample) => max(-32768, min(32767, round(sample * scale))) / 32768);
}
