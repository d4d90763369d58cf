import type { PitchFrame } from '../../types';
import { HOP_MS } from '../audioFormat';
import { createNoteWatch } from './heldNote';
import { medianHzOf } from './outline';
import { hasSyllable, type PitchPoint } from './syllable';
import { TRACE_MS } from './traceStrokes';

const PHRASE_BREAK_MS = 400;
/** Someone who talks on without a pause gets a figure at the first gap after this long, or at twice this without one. */
const LONG_PHRASE_MS = 2500;
/** A consonant's length. A shorter break is a flicker in the voice. */
const GAP_MS = 80;
/** Less than this after a long phrase is the end of its sentence, and no figure to be left with. */
const SENTENCE_END_MS = 1000;
/** Less than this beside a held note is the slide into it or out of it. */
const SLIDE_MS = 250;
/** A held note's figure moves calmly. That also keeps the sort out of most chunks. */
const NOTE_REFRESH_FRAMES = 50;

export type Phrase = { readonly startMs: number; readonly endMs: number; readonly medianHz: number };

type PhraseFinder = {
  /** Takes a frame with its smoothed pitch. */
  add(frame: Pick<PitchFrame, 'tMs' | 'cues'>, hz: number | null): void;
  /** Ends the phrase that is under way. */
  finish(): void;
};

const lengthMs = (points: readonly PitchPoint[]): number =>
  points.length === 0 ? 0 : points[points.length - 1].tMs - points[0].tMs;

/** Cuts a voice into phrases. A phrase that grows is reported again, with the same `startMs`. */
export function createPhraseFinder(report: (phrase: Phrase) => void): PhraseFinder {
  const watch = createNoteWatch();
  let open: PitchPoint[] = [];
  let startMs = 0;
  let isNote = false;
  let voicedAtMs = -Infinity;
  /** The phrase before this one, if no pause has come between them. */
  let previous: { startMs: number; points: PitchPoint[]; isNote: boolean } | null = null;

  const reportOpen = (): void => report({ startMs, endMs: open[open.length - 1].tMs, medianHz: medianHzOf(open) });

  function close(): void {
    if (hasSyllable(open)) {
      if (previous && !isNote && lengthMs(open) < (previous.isNote ? SLIDE_MS : SENTENCE_END_MS)) {
        ({ startMs, isNote } = previous);
        open = previous.points.concat(open);
      }
      reportOpen();
      previous = { startMs, points: open, isNote };
    }
    open = [];
    isNote = false;
  }

  /** A note is known only once it has been held, so the words before it are parted from it then. */
  function beginNote(heldFrames: number): void {
    if (lengthMs(open.slice(0, -heldFrames)) >= SLIDE_MS) {
      const note = open.splice(-heldFrames);
      close();
      open = note;
      startMs = note[0].tMs;
    }
    isNote = true;
  }

  function addVoice(point: PitchPoint): void {
    watch.add(point.hz);
    const heldFrames = watch.heldFrames();
    if (isNote ? heldFrames === 0 : lengthMs(open) >= 2 * LONG_PHRASE_MS) close();
    if (open.length === 0) startMs = point.tMs;
    open.push(point);
    voicedAtMs = point.tMs;

    if (heldFrames === 0) return;
    if (!isNote) beginNote(heldFrames);
    if (heldFrames % NOTE_REFRESH_FRAMES === 0) {
      // A tone may go on for hours.
      open = open.slice(-TRACE_MS / HOP_MS);
      reportOpen();
    }
  }

  function addQuiet(quietMs: number): void {
    if (quietMs < GAP_MS) return;
    watch.reset();
    if (isNote || quietMs >= PHRASE_BREAK_MS || lengthMs(open) >= LONG_PHRASE_MS) close();
    if (quietMs >= PHRASE_BREAK_MS) previous = null;
  }

  return {
    add({ tMs, cues }, hz) {
      if (hz === null) addQuiet(tMs - voicedAtMs);
      else addVoice({ tMs, hz, levelDb: cues?.levelDb ?? 0 });
    },
    finish: close,
  };
}

/** The list with this phrase as its last, in place of an earlier report of it. */
export const withPhrase = (phrases: readonly Phrase[], phrase: Phrase): Phrase[] => [
  ...phrases.filter(({ startMs }) => startMs !== phrase.startMs),
  phrase,
];
