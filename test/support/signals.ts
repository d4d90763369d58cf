import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';

/** A steady pitch in Hz, or the pitch at each time in seconds. */
export type Pitch = number | ((seconds: number) => number);

export const SPEAKING_DBFS = -26;

const { PI, sin, sqrt, imul } = Math; // Global lookups are slow inside Jest's sandbox.

function generate(seconds: number, sampleAt: (index: number) => number): Float32Array {
  const samples = new Float32Array(Math.round(seconds * SAMPLE_RATE_HZ));
  for (let i = 0; i < samples.length; i++) samples[i] = sampleAt(i);
  return samples;
}

/** Uniform in [0, 1), from a linear congruential generator whose state is scrambled on the way out. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (imul(state, 1664525) + 1013904223) | 0;
    return (imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
}

export function rms(samples: ArrayLike<number>): number {
  let energy = 0;
  for (let i = 0; i < samples.length; i++) energy += samples[i] * samples[i];
  return sqrt(energy / samples.length);
}

/** Scales to an RMS level, where 0 dBFS is an RMS of 1. */
export function atLevel(samples: Float32Array, dbfs: number): Float32Array {
  const gain = 10 ** (dbfs / 20) / rms(samples);
  return samples.map((sample) => sample * gain);
}

export function silence(seconds: number): Float32Array {
  return generate(seconds, () => 0);
}

/** `gains[0]` is the fundamental's amplitude, `gains[1]` the second harmonic's, and so on. */
export function harmonicTone(pitch: Pitch, seconds: number, gains: number[], dbfs = SPEAKING_DBFS): Float32Array {
  let phase = 0;
  const samples = generate(seconds, (i) => {
    const hz = typeof pitch === 'number' ? pitch : pitch(i / SAMPLE_RATE_HZ);
    let sample = 0;
    for (let k = 1; k <= gains.length && k * hz < SAMPLE_RATE_HZ / 2; k++) sample += gains[k - 1] * sin(k * phase);
    phase += (2 * PI * hz) / SAMPLE_RATE_HZ;
    return sample;
  });
  return atLevel(samples, dbfs);
}

export function tone(pitch: Pitch, seconds: number, dbfs = SPEAKING_DBFS): Float32Array {
  return harmonicTone(pitch, seconds, [1], dbfs);
}

/** Eight harmonics that fall by 6 dB an octave, as a voice's do. */
export function voice(pitch: Pitch, seconds: number, dbfs = SPEAKING_DBFS): Float32Array {
  const gains = Array.from({ length: 8 }, (_, index) => 1 / (index + 1));
  return harmonicTone(pitch, seconds, gains, dbfs);
}

export function whiteNoise(seconds: number, dbfs = SPEAKING_DBFS, seed = 1): Float32Array {
  const random = seededRandom(seed);
  const samples = generate(seconds, () => random() - random());
  return atLevel(samples, dbfs);
}

/** Passes the samples through a two-pole resonance, such as a formant. */
export function resonate(samples: Float32Array, centreHz: number, bandwidthHz: number): Float32Array {
  const radius = Math.exp((-PI * bandwidthHz) / SAMPLE_RATE_HZ);
  const feedback = 2 * radius * Math.cos((2 * PI * centreHz) / SAMPLE_RATE_HZ);
  let last = 0;
  let beforeLast = 0;
  return samples.map((sample) => {
    const next = sample + feedback * last - radius * radius * beforeLast;
    beforeLast = last;
    last = next;
    return next;
  });
}

/** An "sss": noise around 6 kHz. */
export function hiss(seconds: number, dbfs = SPEAKING_DBFS, seed = 1): Float32Array {
  return atLevel(resonate(whiteNoise(seconds, dbfs, seed), 6000, 2000), dbfs);
}

export function concat(...parts: Float32Array[]): Float32Array {
  const joined = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

/** The sum of two signals, as long as the first. */
export function mix(foreground: Float32Array, background: Float32Array): Float32Array {
  const sum = foreground.slice();
  for (let i = 0, count = Math.min(sum.length, background.length); i < count; i++) sum[i] += background[i];
  return sum;
}
