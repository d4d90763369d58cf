import type { PitchFrame } from '../../types';
import { FRAMES_PER_SECOND, HOP_MS } from '../audioFormat';
import { runsToKeep } from './readingJudge';
import { framesIn, gatherRuns, type HeardRun } from './runs';

/** The reading is judged again in each pause this long, and after this much voice without one. */
const JUDGE_AFTER_PAUSE_MS = 200;
const MAX_UNJUDGED_FRAMES = FRAMES_PER_SECOND / 2;

type VoicedCounter = { add(frame: PitchFrame): void; wholeSeconds(): number };

/** Counts voiced time as the result will, so that a counter at 3 s means that there is a result to stop for. */
export function createVoicedCounter(): VoicedCounter {
  const runs: HeardRun[] = [];
  let unjudged: PitchFrame[] = [];
  let looseFrames = 0;
  let pauseMs = 0;
  let seconds = 0;

  return {
    add(frame) {
      pauseMs = frame.voiced ? 0 : pauseMs + HOP_MS;
      if (frame.voiced) unjudged.push(frame);
    },
    wholeSeconds() {
      if (unjudged.length >= MAX_UNJUDGED_FRAMES || (unjudged.length > 0 && pauseMs >= JUDGE_AFTER_PAUSE_MS)) {
        // The last run may have gone on.
        const newest = gatherRuns([...(runs.pop()?.frames ?? []), ...unjudged]);
        runs.push(...newest.runs);
        looseFrames += newest.loose.length;
        seconds = Math.floor((looseFrames + framesIn(runsToKeep(runs))) / FRAMES_PER_SECOND);
        unjudged = [];
      }
      return seconds;
    },
  };
}
