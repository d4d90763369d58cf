import type { VoiceCues } from '../../types';

/** A fifth of a second: one cycle of a vibrato. */
const WINDOW_FRAMES = 20;
/** With fewer, noise often lines up into a glide. */
const MIN_FRAMES = 7;
/** Interpolation alone sways an exact tone by a cent or two. */
const MIN_MOVED_CENTS = 3;
/** A held note stays within these standard deviations. Speech seldom does so for a whole window. */
const HELD_WITHIN_CENTS = 45;
const HELD_WITHIN_DB = 1.5;

function variance(values: number[]): number {
  const count = values.length;
  let sum = 0;
  let squares = 0;
  for (let i = 0; i < count; i += 1) {
    const value = values[i];
    sum += value;
    squares += value * value;
  }
  return (squares - (sum * sum) / count) / count;
}

function keepRecent(values: number[], value: number): void {
  if (values.push(value) > WINDOW_FRAMES) values.shift();
}

/**
 * Tells a voice from a machine, frame by frame through one run. Noise makes any pitch jump about, but only a voice
 * strays further than its jumps from frame to frame would explain.
 */
export function createMotionWatch(): (hz: number, levelDb: number) => VoiceCues['motion'] {
  const cents: number[] = [];
  const bends: number[] = [];
  const levels: number[] = [];
  let evenFrames = 0;
  let wobbleFrames = 0;
  let framesSinceMoved = Infinity;

  return (hz, levelDb) => {
    // A held note stays one to its end.
    if (evenFrames > WINDOW_FRAMES && wobbleFrames >= MIN_FRAMES) return 'held';
    keepRecent(cents, 1200 * Math.log2(hz));
    keepRecent(levels, levelDb);
    const count = cents.length;
    if (count > 2) keepRecent(bends, cents[count - 1] - 2 * cents[count - 2] + cents[count - 3]);
    if (count < MIN_FRAMES) return 'still';

    const spread = variance(cents);
    const moves = spread > MIN_MOVED_CENTS ** 2 + variance(bends);
    const isEven = spread < HELD_WITHIN_CENTS ** 2 && variance(levels) < HELD_WITHIN_DB ** 2;
    evenFrames = isEven ? evenFrames + 1 : 0;
    wobbleFrames = isEven ? wobbleFrames + Number(moves) : 0;
    framesSinceMoved = moves ? 0 : framesSinceMoved + 1;
    return framesSinceMoved < WINDOW_FRAMES ? 'moving' : 'still';
  };
}
