import type { PitchFrame } from '../types';
import { FRAMES_PER_SECOND } from './audioFormat';
import { isCutByFloor, isFaintVoice } from './detector';

const RECENT_FRAMES = 8 * FRAMES_PER_SECOND;
/** A hint that blinks on and off is not a quiet one. */
const HINT_HOLD_MS = 3000;

type FaintWatch = { add(frame: PitchFrame): void; isFaint(): boolean };

/** Tells whether the noise floor has been cutting much of the voice in the last few seconds. */
export function createFaintWatch(): FaintWatch {
  const cut = new Uint8Array(RECENT_FRAMES);
  const voiced = new Uint8Array(RECENT_FRAMES);
  let cutCount = 0;
  let voicedCount = 0;
  let slot = 0;
  let nowMs = 0;
  let hintUntilMs = 0;

  return {
    add(frame) {
      cutCount -= cut[slot];
      voicedCount -= voiced[slot];
      cutCount += cut[slot] = Number(isCutByFloor(frame));
      voicedCount += voiced[slot] = Number(frame.voiced);
      slot = (slot + 1) % RECENT_FRAMES;
      nowMs = frame.tMs;
    },
    isFaint() {
      if (isFaintVoice(cutCount, voicedCount)) hintUntilMs = nowMs + HINT_HOLD_MS;
      return nowMs < hintUntilMs;
    },
  };
}

export function wasFaintThroughout(frames: readonly PitchFrame[]): boolean {
  return isFaintVoice(frames.filter(isCutByFloor).length, frames.filter((frame) => frame.voiced).length);
}
