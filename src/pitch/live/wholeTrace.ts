import type { PitchFrame } from '../../types';
import { HOP_MS } from '../audioFormat';
import { createFiveFrameMedian } from './fiveFrameMedian';
import { createPhraseFinder, type Phrase, withPhrase } from './phrases';
import type { TraceStroke } from './traceStrokes';

export type WholeTrace = { strokes: readonly TraceStroke[]; phrases: readonly Phrase[] };

/** What Live would have drawn of these frames, from first to last. A frame that is missing is a gap. */
export function traceOf(frames: readonly PitchFrame[]): WholeTrace {
  const smooth = createFiveFrameMedian();
  const strokes: TraceStroke[] = [];
  let phrases: Phrase[] = [];
  const finder = createPhraseFinder((phrase) => (phrases = withPhrase(phrases, phrase)));
  let growing: number[] | null = null;

  function add(frame: PitchFrame): void {
    const hz = smooth(frame.hz);
    finder.add(frame, hz);
    if (hz === null) growing = null;
    else if (growing) growing.push(hz);
    else strokes.push({ startMs: frame.tMs, hz: (growing = [hz]) });
  }

  frames.forEach((frame, index) => {
    const beforeMs = frame.tMs - HOP_MS;
    if (index > 0 && frames[index - 1].tMs < beforeMs) add({ tMs: beforeMs, hz: null, voiced: false, clarity: 0 });
    add(frame);
  });
  finder.finish();
  return { strokes, phrases };
}
