import type { PitchFrame } from '../../src/types';

export const repeat = (hz: number | null, count: number): (number | null)[] => Array(count).fill(hz);

/** Scripted frames, 10 ms apart. Null is unvoiced. */
export function framesOf(pitches: (number | null)[], firstMs = 20): PitchFrame[] {
  return pitches.map((hz, index) => ({ tMs: firstMs + 10 * index, hz, voiced: hz !== null, clarity: hz ? 1 : 0 }));
}
