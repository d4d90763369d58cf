import { semitonesBetween } from './notes';

/** Digits that change on every chunk cannot be read, so small movements wait this long. */
const HOLD_MS = 300;
/** A movement this large is shown at once. */
const LEAP_SEMITONES = 1.5;
/** A leap may be caught half-way, so the rest of it is shown at once too. */
const LANDING_SEMITONES = 0.4;

/** Decides which whole number stands on screen, given the newest smoothed pitch. */
export function createSteadyNumber(): (hz: number | null, nowMs: number) => number | null {
  let shownHz: number | null = null;
  let shownAtMs = 0;
  let leaping = false;

  return (hz, nowMs) => {
    if (hz === null) return (shownHz = null);
    const distance = shownHz === null ? Infinity : Math.abs(semitonesBetween(shownHz, hz));
    leaping = distance >= (leaping ? LANDING_SEMITONES : LEAP_SEMITONES);
    if (leaping || nowMs - shownAtMs >= HOLD_MS) {
      shownHz = Math.round(hz);
      shownAtMs = nowMs;
    }
    return shownHz;
  };
}
