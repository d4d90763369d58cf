import type { PitchFrame } from '../../types';
import { MIN_CLARITY } from './limits';

/** Half a second: more than room noise gathers by chance, or hum before it is cancelled. */
const MIN_CUT_FRAMES = 50;
/** The floor takes up to a fifth of speech at −34 dBFS, and over a third at −42 dBFS. */
const MIN_CUT_SHARE = 0.25;

/** True when only the −45 dBFS floor keeps the frame from being voiced. Any other unvoiced frame is less clear. */
export function isCutByFloor(frame: PitchFrame): boolean {
  return !frame.voiced && frame.clarity >= MIN_CLARITY;
}

/** Whether the floor took so much of a stretch of speech that the speaker should move closer. */
export function isFaintVoice(cutFrames: number, voicedFrames: number): boolean {
  return cutFrames >= MIN_CUT_FRAMES && cutFrames >= MIN_CUT_SHARE * (cutFrames + voicedFrames);
}
