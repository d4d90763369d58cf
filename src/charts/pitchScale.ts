import { RANGE_LIMITS } from '../pitch';
import type { PitchRange, PitchSpan } from '../types';

/** About two semitones of air beyond the outermost mark. */
const MARGIN_RATIO = 1.12;

/** Maps the axis's low edge to `lowPx` and its high edge to `highPx`, with equal ratios at equal distances. */
export function logScale(axis: PitchRange, lowPx: number, highPx: number): (hz: number) => number {
  const pxPerLog = (highPx - lowPx) / Math.log(axis.highHz / axis.lowHz);
  return (hz) => lowPx + pxPerLog * Math.log(hz / axis.lowHz);
}

/** An octave either side of the range, within 50–500 Hz. */
export function traceAxis(range: PitchRange): PitchRange {
  return {
    lowHz: Math.max(RANGE_LIMITS.lowHz, range.lowHz / 2),
    highHz: Math.min(RANGE_LIMITS.highHz, range.highHz * 2),
  };
}

/** An axis that holds all of these, however far apart they lie. */
export function axisHolding(ranges: readonly PitchRange[]): PitchRange {
  return {
    lowHz: Math.min(...ranges.map(({ lowHz }) => lowHz)) / MARGIN_RATIO,
    highHz: Math.max(...ranges.map(({ highHz }) => highHz)) * MARGIN_RATIO,
  };
}

export const axisAround = (range: PitchRange, spans: readonly PitchSpan[]): PitchRange =>
  axisHolding([range, ...spans.map(({ p10Hz, p90Hz }) => ({ lowHz: p10Hz, highHz: p90Hz }))]);

/** The least that lies above the band on Progress, as a share of the rest. It holds a label at the largest text size. */
const HEADROOM = 0.22;

/** As `axisAround`, and ending at a round pitch with room for its label, however narrow the range. */
export function trendAxis(range: PitchRange, spans: readonly PitchSpan[]): PitchRange {
  const { lowHz, highHz } = axisAround(range, spans);
  const roomyHz = range.highHz * (range.highHz / lowHz) ** HEADROOM;
  return { lowHz, highHz: 10 * Math.ceil(Math.max(highHz, roomyHz) / 10) };
}
