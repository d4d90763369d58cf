/** Digits that change faster cannot be read. The trace is the instant display. */
const HOLD_MS = 260;
const BLANK_AFTER_MS = 500;
/** A blip that only just fills the five-frame median is more often a creak or a knock than a syllable. */
export const LEAST_SMOOTHED_FRAMES = 3;

type LiveNumber = {
  add(tMs: number, hz: number | null): void;
  /** The whole number to show from now until the next chunk; null for the dash. */
  shownAt(nowMs: number): number | null;
};

/** Decides which number stands on screen, given the smoothed pitch. */
export function createLiveNumber(): LiveNumber {
  let shownHz: number | null = null;
  let shownSinceMs = -Infinity;
  let voicedAtMs = -Infinity;
  let framesInRun = 0;
  /** Only this chunk's voice can become the number, so a pause leaves it alone until it blanks. */
  let freshHz: number | null = null;

  return {
    add(tMs, hz) {
      framesInRun = hz === null ? 0 : framesInRun + 1;
      if (hz === null || framesInRun < LEAST_SMOOTHED_FRAMES) return;
      voicedAtMs = tMs;
      freshHz = Math.round(hz);
    },
    shownAt(nowMs) {
      if (nowMs - shownSinceMs >= HOLD_MS) {
        if (nowMs - voicedAtMs > BLANK_AFTER_MS) {
          shownHz = null;
        } else if (freshHz !== null && freshHz !== shownHz) {
          shownHz = freshHz;
          shownSinceMs = nowMs;
        }
      }
      freshHz = null;
      return shownHz;
    },
  };
}
