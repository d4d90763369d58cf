import { energyAround, type BandWindow } from './band';
import type { Candidate } from './candidates';
import { MIN_MISMATCH } from './correlation';
import { NARROW_RATE_HZ } from './frontEnd';
import { HIGHEST_HZ } from './limits';

const { max, min, round, sqrt } = Math;

/** What it costs to call a frame unvoiced. The other costs are in the same unit: mismatch, or 1 − correlation. */
export const UNVOICED_COST = 0.35;

/** About 150 Hz. The costs that depend on the period are stated for this one. */
const MIDDLE_PERIOD_SEC = 0.0065;
/** A rival's period is at most this share of the candidate's: its half, its third, and so on. */
const RIVAL_PERIOD_SHARE = 0.75;
/** A voice's own harmonics often correlate this well at part of its period. */
const RIVAL_MIN_HEIGHT = 0.6;
// The four factors were fitted on recorded speech and generated signals.
const RIVAL_FACTOR = 14;
const DOUBT_FACTOR = 2;
const RUMBLE_FACTOR = 2;
const RINGING_FACTOR = 4;
/** Half a period of 220 Hz in the narrow band. No vowel's first resonance is lower. */
const RINGING_MAX_LAG = 9;
const DECAY_SPAN_SEC = 0.01;
const DECAY_GAP_SEC = 0.005;
/** Steep, so that a voice with a strong fundamental does not count as a sine. */
const PURITY_EXPONENT = 6;

export type PricedCandidate = Candidate & { cost: number };

/**
 * Whatever repeats after T also repeats after 2T, and a rough voice often matches better there. So a candidate with a
 * good shorter rival must be many times more exact to win, as the true period of a dominant second harmonic is. Rivals
 * add up, so a multiple always pays more than the period itself.
 */
function periodCost({ periodSec, height }: Candidate, shortestFirst: Candidate[]): number {
  let rivalry = 0;
  for (let i = 0; shortestFirst[i].periodSec < RIVAL_PERIOD_SHARE * periodSec; i++) {
    rivalry += max(0, shortestFirst[i].height - RIVAL_MIN_HEIGHT) / (1 - RIVAL_MIN_HEIGHT);
  }
  // A long period gives the mouth more time to move, so a low voice is allowed more mismatch.
  const strictness = sqrt(MIDDLE_PERIOD_SEC / max(periodSec, 1 / HIGHEST_HZ));
  return (1 + MIN_MISMATCH - height) * strictness * (1 + RIVAL_FACTOR * rivalry);
}

/** From 0 to 1, how nearly the sound is a single sine, which is its own opposite half a period later. */
function purity(halfPeriodCorrelation: number): number {
  return max(0, -halfPeriodCorrelation) ** PURITY_EXPONENT;
}

/** Rumble often passes for a cycle or two of a low sine. A low voice has harmonics, and a real tone is exact. */
function rumbleCost({ periodSec, narrowHeight }: Candidate, byLag: Float64Array): number {
  const halfLag = round((periodSec * NARROW_RATE_HZ) / 2);
  return RUMBLE_FACTOR * purity(byLag[halfLag]) * (periodSec / MIDDLE_PERIOD_SEC) ** 2 * (1 - narrowHeight);
}

/** Between the pulses of vocal fry the throat rings like a struck bell: a high sine, but one that is dying away. */
function ringingCost(byLag: Float64Array, wide: BandWindow): number {
  let trough = 0;
  for (let lag = 1; lag <= RINGING_MAX_LAG; lag++) trough = min(trough, byLag[lag]);
  const before = energyAround(wide, -DECAY_GAP_SEC / 2, DECAY_SPAN_SEC);
  const after = energyAround(wide, DECAY_GAP_SEC / 2, DECAY_SPAN_SEC);
  const decay = after < before ? 1 - (2 * sqrt(before * after)) / (before + after) : 0;
  return RINGING_FACTOR * purity(trough) * decay;
}

/** When the cheapest candidate does not match best, the octave is in doubt, and no pitch is better than a wrong one. */
function doubtCost(favourite: Candidate, candidates: Candidate[]): number {
  return DOUBT_FACTOR * candidates.reduce((gap, { height }) => max(gap, height - favourite.height), 0);
}

/** Prices one frame's candidates, given shortest first. What all of them pay decides only voiced against unvoiced. */
export function priceCandidates(candidates: Candidate[], byLag: Float64Array, wide: BandWindow): PricedCandidate[] {
  if (candidates.length === 0) return [];
  const costs = candidates.map((candidate) => periodCost(candidate, candidates));
  const favourite = candidates[costs.indexOf(min(...costs))];
  const sharedCost = doubtCost(favourite, candidates) + rumbleCost(favourite, byLag) + ringingCost(byLag, wide);
  return candidates.map(({ periodSec, height, narrowHeight }, index) => ({
    periodSec,
    height,
    narrowHeight,
    cost: costs[index] + sharedCost,
  }));
}
