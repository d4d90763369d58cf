import type { RunCues } from '../../types';
import { FRAMES_PER_SECOND } from '../audioFormat';

/** Its loudest quarter, two seconds, is more than a cough, a laugh or a shouted word. */
const LOUDEST_FRAMES = 8 * FRAMES_PER_SECOND;

/** The fewest of the loudest runs that come to that many frames, loudest first. All of them, if they have fewer. */
export function loudestRuns(runs: readonly RunCues[], frames = LOUDEST_FRAMES): RunCues[] {
  const loudestFirst = runs.slice().sort((one, other) => other.levelDb - one.levelDb);
  let count = 0;
  for (let found = 0; found < frames && count < runs.length; count++) found += loudestFirst[count].frames;
  return loudestFirst.slice(0, count);
}

export const framesIn = (runs: readonly RunCues[]): number => runs.reduce((sum, run) => sum + run.frames, 0);

/** The level that so many of the runs' frames reach, or −Infinity if they have fewer. */
export function levelReachedBy(runs: readonly RunCues[], frames: number): number {
  return framesIn(runs) < frames || frames === 0 ? -Infinity : loudestRuns(runs, frames).at(-1)!.levelDb;
}

/** How loud the voice at the microphone gets: the upper quartile of its loudest eight seconds. */
export const loudLevelDb = (runs: readonly RunCues[]): number =>
  levelReachedBy(runs, Math.min(framesIn(runs), LOUDEST_FRAMES) / 4);
