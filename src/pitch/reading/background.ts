import { type Gap, isMidReading, isPause } from './gaps';
import type { Reader } from './reader';
import { framesIn, type HeardRun, indexAtFrame } from './runs';

/** A reader's own creaks and mumbles in their pauses come to less than this, or than this share of their voice. */
const OWN_PAUSE_FRAMES = 30;
const OWN_PAUSE_SHARE = 0.02;
/** Someone else is heard only in the scraps of time that the reader leaves. A voice with more is being given turns. */
const MAX_SCRAPS_SHARE = 0.4;

const runsOf = (gaps: readonly Gap[]): HeardRun[] => gaps.flatMap(({ runs }) => runs);

function takesSofterTurns(gaps: readonly Gap[], reader: Reader): boolean {
  const soft = runsOf(gaps.filter(isMidReading)).filter(({ cues }) => cues.levelDb > reader.softestDb);
  return framesIn(soft) > MAX_SCRAPS_SHARE * reader.strongFrames;
}

/**
 * How loud another voice in the room gets, or −Infinity if none shows itself. It does so by being heard again and
 * again in the reader's pauses, at pitches that are not theirs.
 */
export function backgroundLevelDb(gaps: readonly Gap[], reader: Reader): number {
  if (takesSofterTurns(gaps, reader)) return -Infinity;
  const loudestFirst = runsOf(gaps.filter(isPause))
    .filter((run) => !reader.hasPitchOf(run))
    .sort((one, other) => other.cues.levelDb - one.cues.levelDb);
  const index = indexAtFrame(loudestFirst, Math.max(OWN_PAUSE_FRAMES, OWN_PAUSE_SHARE * reader.strongFrames));
  return index < 0 ? -Infinity : loudestFirst[index].cues.levelDb;
}
