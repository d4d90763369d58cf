import type { BandWindow } from './band';
import { correlate, interpolatePeak, LAGS_PER_PASS, levelChange, peakNear } from './correlation';
import { HIGHEST_HZ } from './limits';

const { log2, max, round } = Math;

const LAST_LAG = 80;
const MIN_PEAK_HEIGHT = 0.4;
const MAX_CANDIDATES = 5;
const WIDE_WEIGHT = 0.3;
const RIVAL_FROM_HEIGHT = 0.5;
const HIGH_RIVAL_FROM_HEIGHT = 0.8;
const RIVAL_FACTOR = 4;
const RIVAL_COST = 0.03;
const COST_PER_OCTAVE_DOWN = 0.005;
const RINGING_COST = 4;
const RINGING_POWER = 4;

export type Candidate = { periodSec: number; height: number; octave: number; cost: number };

const byLag = new Float64Array(LAST_LAG + 1);

function narrowPeaks(narrow: BandWindow): Candidate[] {
  for (let lag = 1; lag < LAST_LAG; lag += LAGS_PER_PASS) correlate(narrow, lag, 0, byLag);
  const peaks: Candidate[] = [];
  for (let lag = 2; lag < LAST_LAG; lag += 1) {
    const value = byLag[lag];
    if (value < MIN_PEAK_HEIGHT || value <= byLag[lag - 1] || value < byLag[lag + 1]) continue;
    const { periodSec, height } = interpolatePeak(byLag, lag, narrow.rateHz);
    peaks.push({ periodSec, height, octave: -log2(periodSec * HIGHEST_HZ), cost: 0 });
  }
  return peaks;
}

function setCosts(shortestFirst: Candidate[]): void {
  let rivalry = 0;
  let next = 0;
  for (const candidate of shortestFirst) {
    for (; shortestFirst[next].periodSec < 0.75 * candidate.periodSec; next++) {
      const rival = shortestFirst[next];
      const from = rival.octave > 0.03 ? HIGH_RIVAL_FROM_HEIGHT : RIVAL_FROM_HEIGHT;
      rivalry = max(rivalry, (rival.height - from) / (1 - from));
    }
    candidate.cost =
      (1 - candidate.height) * (1 + RIVAL_FACTOR * rivalry) +
      RIVAL_COST * rivalry -
      COST_PER_OCTAVE_DOWN * candidate.octave;
  }
}

export function findCandidates(narrow: BandWindow, wide: BandWindow): Candidate[] {
  let candidates = narrowPeaks(narrow);
  if (candidates.length > MAX_CANDIDATES) {
    setCosts(candidates);
    const worstCost = candidates.map(({ cost }) => cost).sort((a, b) => a - b)[MAX_CANDIDATES - 1];
    candidates = candidates.filter(({ cost }) => cost <= worstCost);
  }
  for (const candidate of candidates) {
    const { periodSec, height } = peakNear(wide, candidate.periodSec, 0);
    candidate.periodSec = periodSec;
    candidate.height += WIDE_WEIGHT * (height - candidate.height);
  }
  setCosts(candidates);
  for (const candidate of candidates) {
    const purity = max(0, -byLag[round((candidate.periodSec * narrow.rateHz) / 2)]) ** RINGING_POWER;
    candidate.cost += RINGING_COST * purity * levelChange(wide, candidate.periodSec);
  }
  return candidates;
}
