import type { Reader } from './reader';
import type { HeardRun } from './runs';

/** The faint runs between two strong ones, and when those end and start. The first and last gap are open-ended. */
export type Gap = { runs: HeardRun[]; fromMs: number; toMs: number };

/** A breath between two phrases takes no longer. */
const MAX_PAUSE_MS = 1200;

export const isPause = ({ fromMs, toMs }: Gap): boolean => toMs - fromMs < MAX_PAUSE_MS;

export const isMidReading = ({ fromMs, toMs }: Gap): boolean => Number.isFinite(toMs - fromMs);

export function findGaps(runs: readonly HeardRun[], reader: Reader): Gap[] {
  let gap: Gap = { runs: [], fromMs: -Infinity, toMs: Infinity };
  const gaps = [gap];
  for (const run of runs) {
    if (reader.isFaint(run)) {
      gap.runs.push(run);
    } else {
      gap.toMs = run.startMs;
      gaps.push((gap = { runs: [], fromMs: run.endMs, toMs: Infinity }));
    }
  }
  return gaps.filter((found) => found.runs.length > 0);
}
