import type { PitchRange } from '../types';

export const RANGE_LIMITS: PitchRange = { lowHz: 50, highHz: 500 };
export const RANGE_STEP_HZ = 5;
const MIN_WIDTH_HZ = 10;

export const RANGE_PRESETS: readonly PitchRange[] = [
  { lowHz: 85, highHz: 155 },
  { lowHz: 145, highHz: 200 },
  { lowHz: 165, highHz: 255 },
];
export const FIRST_RANGE = RANGE_PRESETS[1];

export type RangeStatus = { side: 'inside' | 'above' | 'below'; byHz: number };

export function isValidRange({ lowHz, highHz }: PitchRange): boolean {
  const onSteps = lowHz % RANGE_STEP_HZ === 0 && highHz % RANGE_STEP_HZ === 0;
  return onSteps && lowHz >= RANGE_LIMITS.lowHz && highHz <= RANGE_LIMITS.highHz && highHz - lowHz >= MIN_WIDTH_HZ;
}

/** The range with one edge moved a step, or null where the limits forbid it. */
export function stepRange(range: PitchRange, edge: keyof PitchRange, direction: 1 | -1): PitchRange | null {
  const moved = { ...range, [edge]: range[edge] + direction * RANGE_STEP_HZ };
  return isValidRange(moved) ? moved : null;
}

export function isSameRange(one: PitchRange, other: PitchRange): boolean {
  return one.lowHz === other.lowHz && one.highHz === other.highHz;
}

export function isInRange(hz: number, range: PitchRange): boolean {
  return hz >= range.lowHz && hz <= range.highHz;
}

export function rangeStatus(hz: number, range: PitchRange): RangeStatus {
  if (isInRange(hz, range)) return { side: 'inside', byHz: 0 };
  return hz > range.highHz ? { side: 'above', byHz: hz - range.highHz } : { side: 'below', byHz: range.lowHz - hz };
}
