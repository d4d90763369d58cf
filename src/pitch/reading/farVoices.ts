import type { HeardRun, RunCues } from '../../types';
import { framesIn, levelReachedBy, loudLevelDb } from '../detector/loudLevel';
import { fillsPause, OVER_BACKGROUND_DB } from './pauses';

/** A speaker's own creaks and mumbles in their pauses come to less than this, or than this share of their voice. */
const OWN_PAUSE_FRAMES = 30;
const OWN_PAUSE_SHARE = 0.02;
const PHRASE_MS = 3000;
/** How far under the loud level the background is taken to be, at the least, and when nothing shows where it is. */
const NEAREST_BACKGROUND_DB = 21;
const FARTHEST_BACKGROUND_DB = 37;

/** Nobody talks in their own pauses, so a voice that keeps being heard in them shows how loud the background is. */
function backgroundLevelDb(runs: readonly HeardRun[]): number {
  const all = runs.map(({ cues }) => cues);
  const loudDb = loudLevelDb(all);
  const isLoud = ({ levelDb }: RunCues): boolean => levelDb > loudDb - OVER_BACKGROUND_DB;
  const inPauses = all.filter((run, index) => !isLoud(run) && fillsPause(runs, index));
  const heardDb = levelReachedBy(inPauses, Math.max(OWN_PAUSE_FRAMES, OWN_PAUSE_SHARE * framesIn(all.filter(isLoud))));
  return Math.min(loudDb - NEAREST_BACKGROUND_DB, Math.max(loudDb - FARTHEST_BACKGROUND_DB, heardDb));
}

/** Leaves out talk and music that are far fainter than the user. No run is left out for its pitch. */
export function withoutFarVoices(runs: readonly HeardRun[]): HeardRun[] {
  const backgroundDb = backgroundLevelDb(runs);
  const peaks = runs.filter(({ cues }) => cues.levelDb > backgroundDb + OVER_BACKGROUND_DB);
  const isNear = (run: HeardRun, peak?: HeardRun): boolean =>
    !!peak && Math.abs(peak.first.tMs - run.first.tMs) < PHRASE_MS;
  let peaksPassed = 0;
  return runs.filter((run) => {
    if (run === peaks[peaksPassed]) peaksPassed++;
    const isInPhrase = isNear(run, peaks[peaksPassed - 1]) || isNear(run, peaks[peaksPassed]);
    // Soft syllables stand less far over the background than peaks do. Before and after the speech, they are rarer.
    const share = peaksPassed > 0 && peaksPassed < peaks.length ? 1 / 2 : 3 / 4;
    return isInPhrase && run.cues.levelDb > backgroundDb + share * OVER_BACKGROUND_DB;
  });
}
