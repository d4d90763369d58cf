import { HOP_MS } from '../audioFormat';

/** Any three seconds of speech hold a pause, in which the room is heard alone. */
const MEMORY_MS = 3000;
/** One window of noise varies too much for its minimum to mean anything. */
const SMOOTHED_FRAMES = 10;
/** Noise dips to half its power. A deeper fall means that something has stopped, and the smoothing must not lag. */
const MAX_NOISE_PER_POWER = 2;
/** Noise repeats well by chance, so only a sound that repeats far better has less noise in it than its power. */
const NOISE_PER_MISMATCH = 6;
/** A minimum understates the noise, and so does a correlation's best peak. */
const NOISE_PER_MINIMUM = 3;

/**
 * Takes each window's power in the narrow band and its best correlation. Returns the power of the room's noise, going
 * by the quietest moment of the last three seconds, which it forgets in two halves.
 */
export function createRoomMeter(): (power: number, height: number) => number {
  let quietest = Infinity;
  let quietestBefore = Infinity;
  let smoothed = 0;
  let frames = 0;

  return (power, height) => {
    const noise = power * Math.min(1, NOISE_PER_MISMATCH * (1 - height));
    smoothed += (noise - smoothed) / Math.min(++frames, SMOOTHED_FRAMES);
    if (smoothed > MAX_NOISE_PER_POWER * power) smoothed = MAX_NOISE_PER_POWER * power;
    if (smoothed < quietest) quietest = smoothed;
    if ((frames * HOP_MS) % (MEMORY_MS / 2) === 0) {
      quietestBefore = quietest;
      quietest = Infinity;
    }
    return NOISE_PER_MINIMUM * Math.min(quietestBefore, quietest);
  };
}
