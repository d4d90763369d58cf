import type { BandWindow } from './band';
import { findPeaks, MIN_MISMATCH, peakNear, type Peak } from './correlation';
import { NARROW_TOP_HZ } from './frontEnd';

const MAX_CANDIDATES = 3;
/** Every multiple of a period peaks about as high as the period, so the shortlist leans toward short ones. */
const SHORTLIST_LEAN_PER_OCTAVE = 0.05;
/** The wide band is the better witness against machine noise, but a real voice repeats less exactly there. */
const WIDE_BAND_WEIGHT = 0.24;
/** A longer period that matches no better than a shorter one, give or take this, is only its multiple. */
const MIN_GAIN_OVER_SHORTER = 0.01;

/** `height` draws on both bands. `cost` is for `priceCandidates` to set. */
export type Candidate = Peak & { narrowHeight: number; wideHeight: number; cost: number };

function shortlist(peaks: Peak[]): Peak[] {
  if (peaks.length <= MAX_CANDIDATES) return peaks;
  const merits = peaks.map(({ height, periodSec }) => height - SHORTLIST_LEAN_PER_OCTAVE * Math.log2(periodSec));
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
    cost: 0,
  };
}

/**
 * The likeliest periods of one window, shortest first. Periods outside 60–500 Hz are included: a whistle has to win as
 * itself, or a fraction of it would.
 */
export function findCandidates(narrow: BandWindow, wide: BandWindow): Candidate[] {
  const candidates: Candidate[] = [];
  let heightToBeat = 0;
  for (const peak of shortlist(findPeaks(narrow))) {
    // Most multiples would lose even with a perfect match in the wide band.
    if ((1 - WIDE_BAND_WEIGHT) * peak.height + WIDE_BAND_WEIGHT < heightToBeat) continue;
    const candidate = checkInWideBand(peak, wide);
    if (candidate.height > heightToBeat) candidates.push(candidate);
    heightToBeat = Math.max(heightToBeat, candidate.height + MIN_GAIN_OVER_SHORTER);
  }
  return candidates;
}
