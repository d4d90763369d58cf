import type { PitchRange } from '../types';
import { formatClock, formatHz, formatRange, formatSeconds } from './format';

export const OVER_TIME = {
  name: 'Pitch over time',
  voice: 'Pitch',
  phrase: 'Phrase median',
  leftOut: (seconds: number): string => `Left out, ${formatSeconds(seconds)}`,
  describe: (durationSec: number, [firstHz, middleHz, lastHz]: readonly number[], range: PitchRange): string =>
    `The reading’s pitch from 0:00 to ${formatClock(durationSec)}, with a level bar for each phrase. The median is ${formatHz(firstHz)} in its first third, ${formatHz(middleHz)} in the middle and ${formatHz(lastHz)} in the last. Range: ${formatRange(range)}.`,
  describeLeftOut: (seconds: number, hz: number, fromSec: number, toSec: number): string =>
    `Left out: ${formatSeconds(seconds)} around ${formatHz(hz)}, between ${formatClock(Math.floor(fromSec))} and ${formatClock(toSec)}.`,
};

export const LEFT_OUT = {
  notCounted: {
    fact: (seconds: number): string => `${formatSeconds(seconds)} of sound is left out as background.`,
    action: 'Count it',
  },
  counted: {
    fact: (seconds: number): string => `${formatSeconds(seconds)} of background is counted in these numbers.`,
    action: 'Leave it out',
  },
};
