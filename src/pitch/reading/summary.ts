import type { PitchFrame, PitchRange, ReadingSummary } from '../../types';
import { FRAMES_PER_SECOND } from '../audioFormat';
import { MIN_VOICED_FRAMES } from './minimum';
import { semitonesBetween } from '../notes';
import { percentileOfSorted } from '../percentile';
import { isInRange } from '../range';
import { splitReading } from './readingJudge';

/** The result of a reading, over the user's voiced frames; null when they add up to less than 3.0 s. */
export function summarizeReading(frames: readonly PitchFrame[], range: PitchRange): ReadingSummary | null {
  return summarizeFrames(splitReading(frames).kept, range);
}

/** The same figures over every voiced frame given, whoever's it is. */
export function summarizeFrames(frames: readonly PitchFrame[], range: PitchRange): ReadingSummary | null {
  const pitches = new Float64Array(frames.length);
  let voicedCount = 0;
  let inRangeCount = 0;
  for (let i = 0; i < frames.length; i++) {
    const { hz, voiced } = frames[i];
    if (!voiced || hz === null) continue;
    pitches[voicedCount++] = hz;
    if (isInRange(hz, range)) inRangeCount++;
  }
  if (voicedCount < MIN_VOICED_FRAMES) return null;

  const ascending = pitches.subarray(0, voicedCount).sort();
  const p10Hz = percentileOfSorted(ascending, 10);
  const p90Hz = percentileOfSorted(ascending, 90);
  return {
    medianHz: percentileOfSorted(ascending, 50),
    p10Hz,
    p90Hz,
    spreadSemitones: Math.round(semitonesBetween(p10Hz, p90Hz) * 10) / 10,
    // Multiplying first keeps an exact half exact: 57 / 200 * 100 is 28.499….
    inRangePct: Math.round((inRangeCount * 100) / voicedCount),
    voicedSec: voicedCount / FRAMES_PER_SECOND,
  };
}
