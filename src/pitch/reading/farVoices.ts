import { backgroundLevelDb } from './background';
import { findGaps, type Gap, isPause } from './gaps';
import type { Reader } from './reader';
import { framesIn, type HeardRun, sustainedLevelOf } from './runs';

/** Pauses catch only part of another voice, whose peaks lie up to this much higher. */
const BACKGROUND_PEAKS_DB = 5;
/** Less than a few syllables say too little about a voice's level. */
const MIN_JUDGED_FRAMES = 60;
/** A phrase can trail off, or start softly, for this long. */
const TRAILING_MS = 2000;

const trailsPhrase = (run: HeardRun, { fromMs, toMs }: Gap): boolean =>
  Math.min(run.startMs - fromMs, toMs - run.endMs) < TRAILING_MS;

/** Leaves out talk and music that are far fainter than the reader, and keeps the reader's own soft sounds. */
export function withoutFarVoices(runs: readonly HeardRun[], reader: Reader): HeardRun[] {
  const gaps = findGaps(runs, reader);
  const backgroundDb = backgroundLevelDb(gaps, reader);
  const peaksDb = backgroundDb + BACKGROUND_PEAKS_DB;

  const holdsFarVoice = (gap: Gap): boolean =>
    !isPause(gap) &&
    framesIn(gap.runs) >= MIN_JUDGED_FRAMES &&
    sustainedLevelOf(gap.runs) < Math.max(reader.softestDb, peaksDb);

  function farRunsOf(gap: Gap): HeardRun[] {
    const isFar = holdsFarVoice(gap);
    return gap.runs.filter((run) =>
      reader.hasPitchOf(run)
        ? run.cues.levelDb < backgroundDb || (isFar && !trailsPhrase(run, gap))
        : run.cues.levelDb < peaksDb || isFar,
    );
  }

  const far = new Set(gaps.flatMap(farRunsOf));
  return runs.filter((run) => !far.has(run));
}
