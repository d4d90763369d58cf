import { HOP_MS } from '../audioFormat';

/** In smoothed frames: the 70 ms that Live's number needs too. A click is shorter. */
const LEAST_FRAMES = 3;
/** A knock dies away from its first moment, so its mean level falls by more than this with every frame. */
const KNOCK_FADE_DB = 0.5;

/** `levelDb` is the mean level of the sound so far. */
export type PitchPoint = { tMs: number; hz: number; levelDb: number };

/** Whether a sound among these points keeps up for a moment, as neither a click nor a knock does. */
export function hasSyllable(points: readonly PitchPoint[]): boolean {
  const steps = LEAST_FRAMES - 1;
  return points.some(({ tMs, levelDb }, index) => {
    const later = points[index + steps];
    return later?.tMs === tMs + steps * HOP_MS && levelDb - later.levelDb < steps * KNOCK_FADE_DB;
  });
}
