import type { PitchFrame } from '../../types';
import { MIN_CLARITY } from './limits';

const MIN_CUT_FRAMES = 50;
const MIN_CUT_SHARE = 0.25;

/** Frames that are unvoiced for any other reason carry a clarity under the limit. */
export function isCutByFloor(frame: PitchFrame): boolean {
  return !frame.voiced && frame.clarity >= MIN_CLARITY;
}

/** Whether the floor took so much of a stretch of speech that the speaker should move closer. */
export function isFaintVoice(cutFrames: number, voicedFrames: number): boolean {
  return cutFrames >= MIN_CUT_FRAMES && cutFrames >= MIN_CUT_SHARE * (cutFrames + voicedFrames);
}
