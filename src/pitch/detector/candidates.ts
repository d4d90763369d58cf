import type { BandWindow } from './band';
import { interpolatePeak, MIN_MISMATCH, MIN_PEAK_HEIGHT, peakNear, type Peak } from './correlation';
import { NARROW_RATE_HZ, NARROW_TOP_HZ } from './frontEnd';

const { log2 } = Math;

const MAX_CANDIDATES = 3;
/** Every multiple of a period peaks about as high as the period, so the shortlist leans toward short ones. */
const SHORTLIST_LEAN_PER_OCTAVE = 0.05;
/** The wide band is the better witness against machine noise, but a real voice repeats less exactly there. */
const WIDE_BAND_WEIGHT = 0.24;
/** A longer period that matches no better than a shorter one, give or take this, is only its multiple. */
const MIN_GAIN_OVER_SHORTER = 0.01;

/** `height` draws on both bands. */
export type Candidate = Peak & { narrowHeight: number; wideHeight: number };

function findPeaks(byLag: Float64Array): Peak[] {
  const peaks: Peak[] = [];
  // A repeating sound stops matching itself within each period. The slow swell after a thump never does.
  let firstDip = 1;
  while (byLag[firstDip] > MIN_PEAK_HEIGHT) firstDip++;
  for (let lag = firstDip + 1, stop = byLag.length - 1; lag < stop; lag += 1) {
    const value = byLag[lag];
    if (value > 0 && value > byLag[lag - 1] && value >= byLag[lag + 1]) {
      const peak = interpolatePeak(byLag, lag, NARROW_RATE_HZ);
      if (peak.height > MIN_PEAK_HEIGHT) peaks.push(peak);
    }
  }
  return peaks;
}

function shortlist(peaks: Peak[]): Peak[] {
  if (peaks.length <= MAX_CANDIDATES) return peaks;
  const merits = peaks.map(({ height, periodSec }) => height - SHORTLIST_LEAN_PER_OCTAVE * log2(periodSec));
  const lowestKept = merits.slice().sort((a, b) => b - a)[MAX_CANDIDATES - 1];
  return peaks.filter((_, index) => merits[index] >= lowestKept);
}

/** Joins both bands' views of one peak. The two periods are weighted by the inverse of their expected error. */
function checkInWideBand(narrowPeak: Peak, wide: BandWindow): Candidate {
  const widePeak = peakNear(wide, narrowPeak.periodSec, 0);
  const narrowTrust = 1 / (1 + MIN_MISMATCH - narrowPeak.height);
  const wideTrust = 1 / (1 + MIN_MISMATCH - widePeak.height);
  // Above the narrow band's top, its filter makes any sound look like a sine.
  const wideWeight = narrowPeak.periodSec < 1 / NARROW_TOP_HZ ? 1 : WIDE_BAND_WEIGHT;
  return {
    periodSec: (narrowTrust * narrowPeak.periodSec + wideTrust * widePeak.periodSec) / (narrowTrust + wideTrust),
    height: (1 - wideWeight) * narrowPeak.height + wideWeight * widePeak.height,
    narrowHeight: narrowPeak.height,
    wideHeight: widePeak.height,
  };
}

/**
 * The likeliest periods of one window, shortest first, from the narrow band's correlation at every lag. Periods outside
 * 60–500 Hz are included: a whistle has to win as itself, or a fraction of it would.
 */
export function findCandidates(byLag: Float64Array, wide: BandWindow): Candidate[] {
  const candidates = shortlist(findPeaks(byLag)).map((peak) => checkInWideBand(peak, wide));
  return candidates.filter(({ height }, index) =>
    candidates.every((other, otherIndex) => otherIndex >= index || height > other.height + MIN_GAIN_OVER_SHORTER),
  );
}
