export const LOWEST_HZ = 60;
export const HIGHEST_HZ = 500;
/** About 9 cents. A tone on a limit measures a hair to either side of it, and should not flicker. */
const LIMIT_TOLERANCE = 1.005;

export const MIN_CLARITY = 0.85;
export const MAX_JUMP_SEMITONES = 5;
export const FLOOR_DBFS = -45;
/** A voice's pitch moves no further than this from one frame to the next. */
export const MAX_STEP_SEMITONES = 3;

/** The pitch within 60–500 Hz that this period stands for, or null when it lies outside. */
export function pitchInLimits(periodSec: number): number | null {
  const hz = 1 / periodSec;
  if (hz < LOWEST_HZ / LIMIT_TOLERANCE || hz > HIGHEST_HZ * LIMIT_TOLERANCE) return null;
  return Math.min(HIGHEST_HZ, Math.max(LOWEST_HZ, hz));
}
