import { FRAMES_PER_SECOND } from '../audioFormat';
import { powerAt } from './decibels';

/** The room is the quietest moment of the last three seconds, which are long enough to hold a pause. */
const BLOCKS = 6;
const FRAMES_PER_BLOCK = FRAMES_PER_SECOND / 2;
/** One window of noise varies too much for its minimum to mean anything. */
const SMOOTHED_FRAMES = 10;
/** Noise repeats well by chance, so only a sound that repeats far better has less noise in it than its power. */
const NOISE_PER_MISMATCH = 6;
/** Noise seldom swells this far over its quietest moment. */
const MIN_OVER_ROOM = powerAt(4);
/** A minimum understates the noise, and so does a correlation's best peak. */
const NOISE_PER_MINIMUM = 3;
/** Any more, and rumble passes for a low voice. */
const MAX_LIFT = 1.25;

/** The noise that is always there, as a power in the narrow band. */
export type Room = {
  /** `height` is the window's best correlation. */
  hear(power: number, height: number): void;
  standsOut(power: number): boolean;
  /** How many times higher the correlation of a sound of this power would be without the room's noise in it. */
  lift(power: number): number;
};

export function createRoom(): Room {
  const quietestByBlock: number[] = [];
  let quietestInBlock = Infinity;
  let quietest = 0;
  let smoothed = 0;
  let frames = 0;

  return {
    hear(power, height) {
      const noise = power * Math.min(1, NOISE_PER_MISMATCH * (1 - height));
      smoothed += (noise - smoothed) / Math.min(++frames, SMOOTHED_FRAMES);
      if (smoothed < quietestInBlock) quietestInBlock = smoothed;
      if (smoothed < quietest || frames === 1) quietest = smoothed;
      if (frames % FRAMES_PER_BLOCK > 0) return;
      if (quietestByBlock.push(quietestInBlock) > BLOCKS) quietestByBlock.shift();
      quietest = Math.min(...quietestByBlock);
      quietestInBlock = Infinity;
    },
    standsOut: (power) => power > MIN_OVER_ROOM * quietest,
    lift: (power) => 1 / Math.max(1 / MAX_LIFT, 1 - (NOISE_PER_MINIMUM * quietest) / power),
  };
}
