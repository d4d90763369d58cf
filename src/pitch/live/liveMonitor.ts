import type { PitchFrame } from '../../types';
import { createRunningMedian } from './runningMedian';
import { createSteadyNumber } from './steadyNumber';
import { createTraceStrokes, type TraceStroke } from './traceStrokes';

const BLANK_AFTER_MS = 500;

export type LiveSnapshot = {
  nowMs: number;
  /** The whole number on screen; null once nothing has been voiced for over half a second. */
  shownHz: number | null;
  strokes: readonly TraceStroke[];
};

type LiveMonitor = {
  add(frame: PitchFrame): void;
  /** Call once per chunk. */
  snapshot(): LiveSnapshot;
};

/** Turns frames into what the live displays show, in constant memory. */
export function createLiveMonitor(): LiveMonitor {
  const smooth = createRunningMedian();
  const steady = createSteadyNumber();
  const trace = createTraceStrokes();
  let nowMs = 0;
  let voicedAtMs = 0;
  let voicedHz: number | null = null;

  return {
    add(frame) {
      const hz = smooth(frame.hz);
      nowMs = frame.tMs;
      trace.add(nowMs, hz);
      if (hz !== null) {
        voicedHz = hz;
        voicedAtMs = nowMs;
      }
    },
    snapshot: () => ({
      nowMs,
      shownHz: steady(nowMs - voicedAtMs > BLANK_AFTER_MS ? null : voicedHz, nowMs),
      strokes: trace.visible(),
    }),
  };
}
