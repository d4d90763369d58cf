export const LOWEST_HZ = 60;
export const HIGHEST_HZ = 500;
/** About 9 cents. A tone on a limit measures a hair to either side of it, and should not flicker. */
const LIMIT_TOLERANCE = 1.005;

export const MIN_CLARITY = 0.85;
export const MAX_JUMP_SEMITONES = 5;
export const FLOOR_POWER = powerAt(-45);

/** The mean square of a signal at this level, where 0 dBFS is an RMS of 1. */
export function powerAt(dbfs: number): number {
  return 10 ** (dbfs / 10);
}

/** The pitch within 60–500 Hz that this period stands for, or null when it lies outside. */
export function pitchInLimits(periodSec: number): number | null {
  const hz = 1 / periodSec;
  if (hz < LOWEST_HZ / LIMIT_TOLERANCE || hz > HIGHEST_HZ * LIMIT_TOLERANCE) return null;
  return Math.min(HIGHEST_HZ, Math.max(LOWEST_HZ, hz));
}
