import type { ReadingSummary } from '../types';
import { semitonesBetween } from './notes';

// A smaller change is not worth a question.
const NOTICEABLE = { semitones: 0.5, inRangePoints: 3, voicedShare: 0.1 };

/** Whether any figure of a result differs enough between these two to be worth the user's choice. */
export function differNoticeably(one: ReadingSummary, other: ReadingSummary): boolean {
  const semitones = [
    semitonesBetween(one.medianHz, other.medianHz),
    semitonesBetween(one.p10Hz, other.p10Hz),
    semitonesBetween(one.p90Hz, other.p90Hz),
    one.spreadSemitones - other.spreadSemitones,
  ];
  return (
    semitones.some((change) => Math.abs(change) >= NOTICEABLE.semitones) ||
    Math.abs(one.inRangePct - other.inRangePct) >= NOTICEABLE.inRangePoints ||
    Math.abs(other.voicedSec / one.voicedSec - 1) >= NOTICEABLE.voicedShare
  );
}
