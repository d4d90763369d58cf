import { MIN_VOICED_FRAMES } from './minimum';
import { framesIn, type HeardRun } from './runs';

const isExact = ({ cues }: HeardRun): boolean => cues.isExact;
const isSpoken = ({ cues }: HeardRun): boolean => cues.hasMoved && !cues.isExact;

/** An exact tone is a ring or a beep. But with no more than a few words beside it, it is what is being measured. */
export function eitherVoicesOrTones(runs: readonly HeardRun[]): HeardRun[] {
  const spokenFrames = framesIn(runs.filter(isSpoken));
  const isOfTones = spokenFrames < MIN_VOICED_FRAMES && framesIn(runs.filter(isExact)) > spokenFrames;
  return runs.filter((run) => (isOfTones ? !isSpoken(run) : !isExact(run)));
}
