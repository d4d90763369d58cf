import type { PitchFrame } from '../../types';
import { FRAMES_PER_SECOND, HOP_MS } from '../audioFormat';
import { createReadingJudge } from './readingJudge';

/** The reading is judged again in each pause this long, and after this much voice without one. */
const JUDGE_AFTER_PAUSE_MS = 200;
const MAX_UNJUDGED_FRAMES = FRAMES_PER_SECOND / 2;

type VoicedCounter = { add(frame: PitchFrame): void; wholeSeconds(): number };

/** Counts voiced time as the result will, so that a counter at 3 s means that there is a result to stop for. */
export function createVoicedCounter(): VoicedCounter {
  const voicedFrames: PitchFrame[] = [];
  const findBackground = createReadingJudge(voicedFrames);
  let judgedFrames = 0;
  let pauseMs = 0;
  let seconds = 0;

  return {
    add(frame) {
      pauseMs = frame.voiced ? 0 : pauseMs + HOP_MS;
      if (frame.voiced) voicedFrames.push(frame);
    },
    wholeSeconds() {
      const unjudgedFrames = voicedFrames.length - judgedFrames;
      if (unjudgedFrames >= MAX_UNJUDGED_FRAMES || (unjudgedFrames > 0 && pauseMs >= JUDGE_AFTER_PAUSE_MS)) {
        judgedFrames = voicedFrames.length;
        const leftOutFrames = findBackground().reduce((sum, run) => sum + run.voicedFrames, 0);
        seconds = Math.floor((judgedFrames - leftOutFrames) / FRAMES_PER_SECOND);
      }
      return seconds;
    },
  };
}
