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

  function add(tMs: number, frameHz: number | null): void {
    const hz = smooth(frameHz);
    finder.add(tMs, hz);
    if (hz === null) growing = null;
    else if (growing) growing.push(hz);
    else strokes.push({ startMs: tMs, hz: (growing = [hz]) });
  }

  frames.forEach(({ tMs, hz }, index) => {
    if (index > 0 && tMs - frames[index - 1].tMs > HOP_MS) add(tMs - HOP_MS, null);
    add(tMs, hz);
  });
  finder.finish();
  return { strokes, phrases };
}
