import { FRAMES_PER_SECOND, HOP_MS } from '../audioFormat';
import { percentileOfSorted } from '../percentile';
import { TRACE_MS } from './traceStrokes';

/** The median of less than this would follow single words. */
const LEAST_VOICED_FRAMES = FRAMES_PER_SECOND;
/** It is there to steer by, so it moves calmly. That also keeps the sort out of most chunks. */
const REFRESH_MS = 500;
/** Sorts after every pitch. */
const UNVOICED = Infinity;

type TraceMedian = {
  add(hz: number | null): void;
  /** In whole hertz; null while there is too little voice. */
  shownAt(nowMs: number): number | null;
};

/** The median of the voiced frames in the trace's eight seconds. */
export function createTraceMedian(): TraceMedian {
  const recent = new Float32Array(TRACE_MS / HOP_MS).fill(UNVOICED);
  let oldest = 0;
  let voicedCount = 0;
  let shownHz: number | null = null;
  let refreshedAtMs = -Infinity;

  return {
    add(hz) {
      if (recent[oldest] !== UNVOICED) voicedCount--;
      if (hz !== null) voicedCount++;
      recent[oldest] = hz ?? UNVOICED;
      oldest = (oldest + 1) % recent.length;
    },
    shownAt(nowMs) {
      if (nowMs - refreshedAtMs < REFRESH_MS) return shownHz;
      if (voicedCount < LEAST_VOICED_FRAMES) return (shownHz = null);
      refreshedAtMs = nowMs;
      return (shownHz = Math.round(percentileOfSorted(recent.slice().sort().subarray(0, voicedCount), 50)));
    },
  };
}
