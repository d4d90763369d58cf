import type { PitchFrame } from '../types';
import { FRAMES_PER_SECOND } from './audioFormat';
import { withoutBackground } from './detector';

/** Hindsight mostly changes a reading's opening, and over all of a long one it would hold up the screen. */
const JUDGED_FRAMES = 30 * FRAMES_PER_SECOND;

type VoicedCounter = { add(frame: PitchFrame): void; wholeSeconds(): number };

/** Counts voiced time as the result will, so that a counter at 3 s means that there is a result to stop for. */
export function createVoicedCounter(): VoicedCounter {
  const opening: PitchFrame[] = [];
  let frames = 0;
  let seconds = 0;

  return {
    add(frame) {
      if (!frame.voiced) return;
      const isOpening = opening.length < JUDGED_FRAMES;
      if (isOpening) opening.push(frame);
      if (++frames < (seconds + 1) * FRAMES_PER_SECOND) return;
      if (isOpening) frames = withoutBackground(opening).length;
      seconds = Math.floor(frames / FRAMES_PER_SECOND);
    },
    wholeSeconds: () => seconds,
  };
}
