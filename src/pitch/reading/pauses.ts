import type { HeardRun } from '../../types';
import { semitonesBetween } from '../notes';
import { MAX_STEP_SEMITONES } from '../detector/limits';

/** The user's phrases peak at least this far over a background voice. */
export const OVER_BACKGROUND_DB = 14;
/** Too short for a phrase in a softer voice. */
const MAX_PAUSE_MS = 1400;

/** The nearest run in that direction which is that much louder, if there is one within a pause's length. */
function louderNeighbour(runs: readonly HeardRun[], index: number, direction: 1 | -1): HeardRun | null {
  const { cues, first, last } = runs[index];
  for (let at = index + direction; runs[at]; at += direction) {
    const other = runs[at];
    if (other.first.tMs - last.tMs > MAX_PAUSE_MS || first.tMs - other.last.tMs > MAX_PAUSE_MS) break;
    if (other.cues.levelDb > cues.levelDb + OVER_BACKGROUND_DB) return other;
  }
  return null;
}

/** Whether this run is a new sound in a short pause of a much louder voice. */
export function fillsPause(runs: readonly HeardRun[], index: number): boolean {
  const before = louderNeighbour(runs, index, -1);
  const after = before && louderNeighbour(runs, index, 1);
  if (!after || after.first.tMs - before.last.tMs > MAX_PAUSE_MS) return false;
  // At the pitch of the word before, it may be that word's end or its echo.
  return Math.abs(semitonesBetween(before.last.hz!, runs[index].first.hz!)) > MAX_STEP_SEMITONES;
}
