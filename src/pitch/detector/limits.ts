import { FRAMES_PER_SECOND } from '../audioFormat';

export const LOWEST_HZ = 60;
export const HIGHEST_HZ = 500;
/** About 9 cents. A tone on a limit measures a hair to either side of it, and should not flicker. */
const LIMIT_TOLERANCE = 1.005;

export const MIN_CLARITY = 0.85;
export const MAX_JUMP_SEMITONES = 5;
export const FLOOR_DBFS = -45;
/** A voice's pitch moves no further than this from one frame to the next. */
export const MAX_STEP_SEMITONES = 3;
/** Any three seconds of speech hold a pause, and a speaker who has been silent for as long has stopped. */
export const LONGEST_PAUSE_MS = 3000;
/** A result needs three seconds of voice. */
export const MIN_VOICED_FRAMES = 3 * FRAMES_PER_SECOND;

/** The pitch within 60–500 Hz that this period stands for, or null when it lies outside. */
export function pitchInLimits(periodSec: number): number | null {
  const hz = 1 / periodSec;
  if (hz < LOWEST_HZ / LIMIT_TOLERANCE || hz > HIGHEST_HZ * LIMIT_TOLERANCE) return null;
  return Math.min(HIGHEST_HZ, Math.max(LOWEST_HZ, hz));
}
