import { isInRange } from '../pitch';
import type { PitchRange } from '../types';

/** Most round first, since a crowded axis keeps only the earlier ones. */
const ROUND_HZ = [100, 200, 400, 300, 50, 500, 150, 250, 75, 125, 60, 350, 175];

/** Round pitches on the axis that keep `minGapPx` from each other and from the pitches already labelled. */
export function gridPitches(
  axis: PitchRange,
  pxOf: (hz: number) => number,
  labelledHz: readonly number[],
  minGapPx: number,
): number[] {
  const taken = [...labelledHz];
  const take = (hz: number, gapPx: number): void => {
    if (isInRange(hz, axis) && taken.every((other) => Math.abs(pxOf(hz) - pxOf(other)) >= gapPx)) taken.push(hz);
  };
  for (const hz of ROUND_HZ) take(hz, minGapPx);
  // With no label above the band, there is nothing to read a higher mark against. The axis's top may come closer.
  if (Math.max(...taken) === Math.max(...labelledHz)) take(10 * Math.floor(axis.highHz / 10), 0.75 * minGapPx);
  return taken.slice(labelledHz.length);
}

/** Moves two label positions apart, evenly, if they are closer than `minGapPx`. */
export function keepApart(smallerPx: number, largerPx: number, minGapPx: number): [number, number] {
  const nudge = Math.max(0, minGapPx - (largerPx - smallerPx)) / 2;
  return [smallerPx - nudge, largerPx + nudge];
}
