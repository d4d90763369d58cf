const ROUND_STEPS_SEC = [1, 2, 5, 10, 15, 30, 60];

/** Round times from 0 on, in seconds, at least `minGapSec` apart. */
export function timeTicks(durationSec: number, minGapSec: number): number[] {
  const stepSec = ROUND_STEPS_SEC.find((step) => step >= minGapSec) ?? 2 * ROUND_STEPS_SEC.at(-1)!;
  return Array.from({ length: Math.floor(durationSec / stepSec) + 1 }, (_, index) => index * stepSec);
}
