import type { BandWindow } from './band';
import type { Candidate } from './candidates';
import { peakNear } from './correlation';

/** The frame stands for the 10 ms around its centre, and a syllable may start or end anywhere in them. */
const SHIFT_SEC = 0.005;

/**
 * How well the sound matches itself one period later, from 0 to 1, at the best of three moments in the frame.
 * `lift` discounts the room's noise.
 */
export function measureClarity(
  { periodSec, height, narrowHeight }: Candidate,
  narrow: BandWindow,
  lift: number,
): number {
  const earlier = peakNear(narrow, periodSec, -SHIFT_SEC);
  const later = peakNear(narrow, periodSec, SHIFT_SEC);
  return Math.min(1, lift * Math.max(height, narrowHeight, earlier.height, later.height));
}
