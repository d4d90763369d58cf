import { HOP_MS } from '../audioFormat';
import { LEAST_SMOOTHED_FRAMES } from './liveNumber';

/** A knock dies away from its first moment, so its mean level falls by more than this with every frame. */
const KNOCK_FADE_DB = 0.5;

/** `levelDb` is the mean level of the sound so far. */
export type PitchPoint = { tMs: number; hz: number; levelDb: number };

/** Whether a sound among these points keeps up for a moment, as neither a click nor a knock does. */
export function hasSyllable(points: readonly PitchPoint[]): boolean {
  const steps = LEAST_SMOOTHED_FRAMES - 1;
  return points.some(({ tMs, levelDb }, index) => {
    const later = points[index + steps];
    return later?.tMs === tMs + steps * HOP_MS && levelDb - later.levelDb < steps * KNOCK_FADE_DB;
  });
}
