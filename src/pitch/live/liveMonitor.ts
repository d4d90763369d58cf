import type { PitchFrame } from '../../types';
import { createFiveFrameMedian } from './fiveFrameMedian';
import { createLiveNumber } from './liveNumber';
import { createPhraseFinder, type Phrase, withPhrase } from './phrases';
import { createTraceStrokes, TRACE_MS, type TraceStroke } from './traceStrokes';

export type LiveSnapshot = {
  nowMs: number;
  /** The whole number on screen; null once nothing has been voiced for over half a second. */
  shownHz: number | null;
  strokes: readonly TraceStroke[];
  /** Those on the trace, and the last one however long ago it was. The list keeps its identity until one changes. */
  phrases: readonly Phrase[];
};

type LiveMonitor = {
  add(frame: PitchFrame): void;
  /** After the last frame, so that the phrase under way gets its figure. */
  finish(): void;
  /** Call once per chunk. */
  snapshot(): LiveSnapshot;
};

/** Turns frames into what the live displays show, in constant memory. */
export function createLiveMonitor(): LiveMonitor {
  const smooth = createFiveFrameMedian();
  const number = createLiveNumber();
  const trace = createTraceStrokes();
  let nowMs = 0;
  let phrases: readonly Phrase[] = [];
  const finder = createPhraseFinder((phrase) => {
    const onTrace = phrases.filter(({ endMs }) => endMs >= nowMs - TRACE_MS);
    phrases = withPhrase(onTrace, phrase);
  });

  return {
    add(frame) {
      const hz = smooth(frame.hz);
      nowMs = frame.tMs;
      number.add(nowMs, hz);
      trace.add(nowMs, hz);
      finder.add(frame, hz);
    },
    finish: finder.finish,
    snapshot: () => ({
      nowMs,
      shownHz: number.shownAt(nowMs),
      strokes: trace.visible(),
      phrases,
    }),
  };
}
