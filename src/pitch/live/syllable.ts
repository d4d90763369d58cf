import { HOP_MS } from '../audioFormat';
import { semitonesBetween } from '../notes';

/** In smoothed frames, of which a sound has four fewer than it has voiced ones. A click is shorter than this. */
const LEAST_FRAMES = 5;
/** A knock rings at one pitch, and has died away by now. A voice that is this brief slides. */
const KNOCK_FRAMES = 16;
const KNOCK_SEMITONES = 0.3;

export type PitchPoint = { tMs: number; hz: number };

/** Whether any unbroken sound among these points is more than a click or a knock. */
export function hasSyllable(points: readonly PitchPoint[]): boolean {
  let sound: number[] = [];
  return points.some(({ tMs, hz }, index) => {
    if (tMs - points[index - 1]?.tMs > HOP_MS) sound = [];
    if (sound.push(hz) < LEAST_FRAMES) return false;
    return sound.length >= KNOCK_FRAMES || semitonesBetween(Math.min(...sound), Math.max(...sound)) > KNOCK_SEMITONES;
  });
}
