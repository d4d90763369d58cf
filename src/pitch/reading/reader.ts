import { framesIn, type HeardRun, sharesPitchesWith, sustainedLevelOf } from './runs';

/** Most of a speaker's syllables come this close to their sustained level. */
const SYLLABLES_WITHIN_DB = 12;
/** People practice in a voice that is up to about this much softer or louder than their usual one. */
const PRACTICE_WITHIN_DB = 22;
/** Stresses and endings reach this far beyond a speaker's P10–P90. */
const OWN_MARGIN_SEMITONES = 4;

/** Whoever keeps on speaking into the microphone. */
export type Reader = {
  /** The softest and the loudest that another voice of theirs can be. */
  softestDb: number;
  loudestDb: number;
  /** Whether a run is well under their usual level. */
  isFaint(run: HeardRun): boolean;
  /** How many frames are not. */
  strongFrames: number;
  hasPitchOf(run: HeardRun): boolean;
};

/** Where no pitch moves there is no level to fall short of, so nothing is faint. */
export function findReader(runs: readonly HeardRun[]): Reader {
  const levelDb = sustainedLevelOf(runs.filter(({ cues }) => cues.hasMoved));
  const loudestDb = levelDb + PRACTICE_WITHIN_DB;
  const isFaint = ({ cues }: HeardRun): boolean => cues.levelDb < levelDb - SYLLABLES_WITHIN_DB;
  const strong = runs.filter((run) => !isFaint(run) && run.cues.levelDb < loudestDb);
  return {
    softestDb: levelDb - PRACTICE_WITHIN_DB,
    loudestDb,
    isFaint,
    strongFrames: framesIn(strong),
    hasPitchOf: sharesPitchesWith(strong, OWN_MARGIN_SEMITONES),
  };
}
