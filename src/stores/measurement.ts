import { differNoticeably, splitReading, type SplitReading, summarizeFrames } from '../pitch';
import type { PitchFrame, PitchRange, ReadingSummary, Session } from '../types';

/** A finished reading's voiced frames: all of them, and as they were judged. */
export type HeardSound = SplitReading & { voiced: PitchFrame[] };

type Measurement = {
  figures: ReadingSummary & Pick<Session, 'rangeLowHz' | 'rangeHighHz'>;
  /** The user is asked whether to count what was left out. */
  offersChoice: boolean;
};

export const judge = (frames: readonly PitchFrame[]): HeardSound => ({
  ...splitReading(frames),
  voiced: frames.filter(({ voiced }) => voiced),
});

/** Null when too little of the sound is the reader's. */
export function measure(sound: HeardSound, range: PitchRange, countsAll: boolean): Measurement | null {
  const ofKept = summarizeFrames(sound.kept, range);
  const ofAll = sound.leftOut.length > 0 ? summarizeFrames(sound.voiced, range) : ofKept;
  if (!ofKept || !ofAll) return null;
  return {
    figures: { ...(countsAll ? ofAll : ofKept), rangeLowHz: range.lowHz, rangeHighHz: range.highHz },
    // Whoever has counted it keeps the way back, even if another range has made the difference small.
    offersChoice: countsAll || differNoticeably(ofKept, ofAll),
  };
}
