export const LOWEST_HZ = 60;
export const HIGHEST_HZ = 500;
export const MIN_CLARITY = 0.85;
export const MAX_JUMP_SEMITONES = 5;

/** The mean square of a signal at this level, where 0 dBFS is an RMS of 1. */
export function powerAt(dbfs: number): number {
  return 10 ** (dbfs / 10);
}

export const FLOOR_POWER = powerAt(-45);
