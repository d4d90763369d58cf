import { FRAMES_PER_SECOND } from '../audioFormat';
import type { Reader } from './reader';
import { framesIn, type HeardRun, indexAtFrame, sharesPitchesWith } from './runs';

/** With less of a moving voice, as from a tone generator, the middle says nothing about the ends. */
const MIN_SPOKEN_FRAMES = 8 * FRAMES_PER_SECOND;
/** A reader opens high and closes low, but not this far beyond the P10–P90 of the rest. */
const STRAY_SEMITONES = 5;
/** One word can leap further than that. */
const MIN_STRAY_FRAMES = FRAMES_PER_SECOND;

function middleHalf(runs: readonly HeardRun[]): HeardRun[] {
  const [from, to] = [0.25, 0.75].map((share) => indexAtFrame(runs, share * framesIn(runs)));
  return runs.slice(from, to + 1);
}

/** How many of the first runs make a stray stretch. It ends where stray frames lead the others by the most. */
function countStrayOpening(runs: readonly HeardRun[], isStray: (run: HeardRun) => boolean): number {
  let count = 0;
  let lead = 0;
  let bestLead = 0;
  runs.forEach((run, index) => {
    lead += isStray(run) ? run.frames.length : -run.frames.length;
    if (lead <= bestLead) return;
    bestLead = lead;
    count = index + 1;
  });
  return framesIn(runs.slice(0, count)) >= MIN_STRAY_FRAMES ? count : 0;
}

/**
 * Leaves out a chime, a ring or a remark at either end: a stretch far from the middle's pitches, or far louder than
 * the reader. One that lasts a third of the reading is part of the middle, and stays.
 */
export function withoutStrayEnds(runs: readonly HeardRun[], reader: Reader): readonly HeardRun[] {
  if (framesIn(runs.filter(({ cues }) => cues.hasMoved)) < MIN_SPOKEN_FRAMES) return runs;
  const fitsMiddle = sharesPitchesWith(middleHalf(runs), STRAY_SEMITONES);
  const isStray = (run: HeardRun): boolean => !fitsMiddle(run) || run.cues.levelDb > reader.loudestDb;
  return runs.slice(countStrayOpening(runs, isStray), runs.length - countStrayOpening(runs.slice().reverse(), isStray));
}
