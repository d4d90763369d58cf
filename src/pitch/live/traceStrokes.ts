import { HOP_MS } from '../audioFormat';

export const TRACE_MS = 8000;
/** Long runs are cut up, so that each chunk redraws one short stroke and not the whole trace. */
const MAX_STROKE_POINTS = 32;

/** Unbroken voiced sound, one pitch per hop. A stroke that has not changed keeps its identity. */
export type TraceStroke = { readonly startMs: number; readonly hz: readonly number[] };

type TraceStrokes = {
  add(tMs: number, hz: number | null): void;
  /** The strokes of the last eight seconds. */
  visible(): readonly TraceStroke[];
};

export function createTraceStrokes(): TraceStrokes {
  const finished: TraceStroke[] = [];
  let growing: { startMs: number; hz: number[] } | null = null;

  return {
    add(tMs, hz) {
      const oldest = finished[0];
      if (oldest && oldest.startMs + oldest.hz.length * HOP_MS < tMs - TRACE_MS) finished.shift();

      if (hz === null) {
        if (growing) finished.push(growing);
        growing = null;
      } else if (!growing) {
        growing = { startMs: tMs, hz: [hz] };
      } else if (growing.hz.length < MAX_STROKE_POINTS) {
        growing.hz.push(hz);
      } else {
        finished.push(growing);
        growing = { startMs: tMs - HOP_MS, hz: [growing.hz[MAX_STROKE_POINTS - 1], hz] };
      }
    },
    visible() {
      return finished.concat(growing ? [{ startMs: growing.startMs, hz: growing.hz.slice() }] : []);
    },
  };
}
