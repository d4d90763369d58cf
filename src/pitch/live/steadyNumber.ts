import { semitonesBetween } from '../notes';

/** Digits that change on every chunk cannot be read, so ordinary movement waits this long. */
const HOLD_MS = 320;
/** A move this large within two chunks is a step, and is shown at once. Two, since one may catch it half-way. */
const STEP_SEMITONES = 1.8;

/** A number this close to the end of a step is left standing. */
const ARRIVED_SEMITONES = 0.4;

const apart = (oneHz: number, otherHz: number, semitones: number): boolean =>
  Math.abs(semitonesBetween(oneHz, otherHz)) >= semitones;

/** Decides which whole number stands on screen, given the smoothed pitch after each chunk. */
export function createSteadyNumber(): (hz: number | null, nowMs: number) => number | null {
  let shownHz: number | null = null;
  let shownAtMs = 0;
  let lastHz = 0;
  let beforeLastHz = 0;

  return (hz, nowMs) => {
    if (hz === null) return (shownHz = null);
    if (shownHz === null) lastHz = beforeLastHz = hz;
    const stepped =
      shownHz === null || (apart(beforeLastHz, hz, STEP_SEMITONES) && apart(shownHz, hz, ARRIVED_SEMITONES));
    beforeLastHz = lastHz;
    lastHz = hz;
    if (stepped || nowMs - shownAtMs >= HOLD_MS) {
      shownHz = Math.round(hz);
      shownAtMs = nowMs;
    }
    return shownHz;
  };
}
