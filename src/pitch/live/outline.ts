import type { PitchFrame, PitchRange } from '../../types';
import { percentileOfSorted } from '../percentile';

/** A stray frame or a squeak would stretch an axis, and flatten the voice. */
const STRAY_PERCENT = 1;

type Pitched = Pick<PitchFrame, 'hz'>;

const ascendingPitches = (voiced: readonly Pitched[]): Float64Array =>
  new Float64Array(voiced.map(({ hz }) => hz!)).sort();

export const medianHzOf = (voiced: readonly Pitched[]): number => percentileOfSorted(ascendingPitches(voiced), 50);

/** The medians of the first, middle and last third of the voiced time. They say in words which way a reading went. */
export function mediansByThird(voiced: readonly PitchFrame[]): number[] {
  const startOf = (third: number): number => Math.round((third * voiced.length) / 3);
  return [0, 1, 2].map((third) => medianHzOf(voiced.slice(startOf(third), startOf(third + 1))));
}

/** The pitches that a picture of these frames has to hold. */
export function extentOf(voiced: readonly PitchFrame[]): PitchRange {
  const ascending = ascendingPitches(voiced);
  return {
    lowHz: percentileOfSorted(ascending, STRAY_PERCENT),
    highHz: percentileOfSorted(ascending, 100 - STRAY_PERCENT),
  };
}
