import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { createFilter } from '../../src/pitch/detector/filters';

const { PI, cos, sin } = Math;

/** A second-order Butterworth filter. */
export function filtered(samples: Float32Array, kind: 'lowPass' | 'bandPass', cornerHz: number): Float32Array {
  const output = new Float32Array(samples.length);
  createFilter(kind, cornerHz, Math.SQRT1_2, SAMPLE_RATE_HZ)(samples, output);
  return output;
}

/** A second-order high-pass, which is whatever the other two kinds leave. */
export function highPassed(samples: Float32Array, cornerHz: number): Float32Array {
  const [low, middle] = [filtered(samples, 'lowPass', cornerHz), filtered(samples, 'bandPass', cornerHz)];
  return samples.map((sample, i) => sample - low[i] - middle[i]);
}

/** The sum of copies of the sound, one for each tap. The tap at `zeroAt` has no delay. */
export function convolved(samples: Float32Array, taps: ArrayLike<number>, zeroAt = 0): Float32Array {
  const { length } = samples;
  const output = new Float32Array(length);
  for (let tap = 0; tap < taps.length; tap++) {
    const [gain, delay] = [taps[tap], tap - zeroAt];
    const stop = delay < 0 ? length + delay : length;
    for (let i = delay < 0 ? 0 : delay; i < stop; i++) output[i] += gain * samples[i - delay];
  }
  return output;
}

/** Only 300–3400 Hz, with the steep edges of a Blackman-windowed sinc. */
export function telephoneBand(samples: Float32Array): Float32Array {
  const reach = 160;
  const [low, high] = [300, 3400].map((hz) => (2 * PI * hz) / SAMPLE_RATE_HZ);
  const taps = Array.from({ length: 2 * reach + 1 }, (_, tap) => {
    const n = tap - reach;
    const ideal = n === 0 ? (high - low) / PI : (sin(high * n) - sin(low * n)) / (PI * n);
    return ideal * (0.42 + 0.5 * cos((PI * n) / reach) + 0.08 * cos((2 * PI * n) / reach));
  });
  return convolved(samples, taps, reach);
}

/** Played faster or slower, so that its pitch moves by that much. */
export function transposed(samples: Float32Array, semitones: number): Float32Array {
  const step = 2 ** (semitones / 12);
  return new Float32Array(Math.floor((samples.length - 1) / step)).map((_, i) => {
    const before = (i * step) | 0;
    return samples[before] + (samples[before + 1] - samples[before]) * (i * step - before);
  });
}

/** Pieces of that length, and what is left over. */
export function cutUp(samples: Float32Array, seconds: number): Float32Array[] {
  const length = Math.round(seconds * SAMPLE_RATE_HZ);
  return Array.from({ length: Math.ceil(samples.length / length) }, (_, i) =>
    samples.subarray(i * length, (i + 1) * length),
  );
}
