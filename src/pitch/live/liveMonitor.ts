import type { PitchFrame } from '../../types';
import { createFiveFrameMedian } from './fiveFrameMedian';
import { createLiveNumber } from './liveNumber';
import { createTraceMedian } from './traceMedian';
import { createTraceStrokes, type TraceStroke } from './traceStrokes';

export type LiveSnapshot = {
  nowMs: number;
  /** The whole number on screen; null once nothing has been voiced for over half a second. */
  shownHz: number | null;
  strokes: readonly TraceStroke[];
  /** Of the trace's eight seconds, as a whole number; null while they hold too little voice. */
  medianHz: number | null;
};

type LiveMonitor = {
  add(frame: PitchFrame): void;
  /** Call once per chunk. */
  snapshot(): LiveSnapshot;
};

/** Turns frames into what the live displays show, in constant memory. */
export function createLiveMonitor(): LiveMonitor {
  const smooth = createFiveFrameMedian();
  const number = createLiveNumber();
  const trace = createTraceStrokes();
  const median = createTraceMedian();
  let nowMs = 0;

  return {
    add(frame) {
      const hz = smooth(frame.hz);
      nowMs = frame.tMs;
      number.add(nowMs, hz);
      trace.add(nowMs, hz);
      median.add(frame.hz);
    },
    snapshot: () => ({
      nowMs,
      shownHz: number.shownAt(nowMs),
      strokes: trace.visible(),
      medianHz: median.shownAt(nowMs),
    }),
  };
}
