import { energyAround, type BandWindow } from './band';
import type { Candidate } from './candidates';
import { MIN_MISMATCH } from './correlation';
import { HIGHEST_HZ } from './limits';

const { max, min, sqrt } = Math;

/** What it costs to call a frame unvoiced. The other costs are in the same unit: mismatch, or 1 − correlation. */
export const UNVOICED_COST = 0.37;

/** About 150 Hz. Mismatch costs its face value at this period. */
const MIDDLE_PERIOD_SEC = 0.0065;
/** A rival's period is at most this share of the candidate's: its half, its third, and so on. */
const RIVAL_PERIOD_SHARE = 0.75;
/** A voice's own harmonics often correlate this well at part of its period. */
const RIVAL_MIN_HEIGHT = 0.55;
/** Few speak above this, but a small microphone or a telephone leaves many a second harmonic alone there. */
const RIVAL_FADES_ABOVE_HZ = 230;
// The three factors were fitted on recorded speech and generated signals.
const RIVAL_FACTOR = 10;
const DOUBT_FACTOR = 2;
const RINGING_FACTOR = 3;
/** Half a period of 220 Hz in the narrow band. No vowel's first resonance is lower. */
const RINGING_MAX_LAG = 9;
/** Decay is measured between two stretches of this length that overlap by half. */
const DECAY_SPAN_SEC = 0.01;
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
    const rival = shortestFirst[i];
    const likelihood = min(1, rival.periodSec * RIVAL_FADES_ABOVE_HZ) ** 5;
    rivalry += (likelihood * max(0, rival.height - RIVAL_MIN_HEIGHT)) / (1 - RIVAL_MIN_HEIGHT);
  }
  // A long period gives the mouth more time to move, so a low voice is allowed more mismatch.
  const strictness = sqrt(MIDDLE_PERIOD_SEC / max(periodSec, 1 / HIGHEST_HZ));
  return (1 + MIN_MISMATCH - height) * strictness * (1 + RIVAL_FACTOR * rivalry);
}

/**
 * Between the pulses of vocal fry the throat rings like a struck bell: a high sine, but one that is dying away. A sine
 * shows as its own opposite half a period later.
 */
function ringingCost(byLag: Float64Array, wide: BandWindow): number {
  const before = energyAround(wide, -DECAY_SPAN_SEC / 4, DECAY_SPAN_SEC);
  const after = energyAround(wide, DECAY_SPAN_SEC / 4, DECAY_SPAN_SEC);
  if (after >= before) return 0;
  let trough = 0;
  for (let lag = 1; lag <= RINGING_MAX_LAG; lag++) if (byLag[lag] < trough) trough = byLag[lag];
  const decay = 1 - (2 * sqrt(before * after)) / (before + after);
  return RINGING_FACTOR * (-trough) ** PURITY_EXPONENT * decay;
}

/** When the cheapest candidate does not match best, the octave is in doubt, and no pitch is better than a wrong one. */
function doubtCost(favourite: Candidate, candidates: Candidate[]): number {
  return DOUBT_FACTOR * candidates.reduce((gap, { height }) => max(gap, height - favourite.height), 0);
}

export const cheapest = (candidates: PricedCandidate[]): PricedCandidate =>
  candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));

/**
 * Prices one frame's candidates, given shortest first. What all of them pay decides only voiced against unvoiced,
 * and so does what they get back for the mismatch that `lift` puts down to the room.
 */
export function priceCandidates(
  found: Candidate[],
  byLag: Float64Array,
  wide: BandWindow,
  lift: number,
): PricedCandidate[] {
  const priced = found.map((candidate) => {
    const { periodSec, height, narrowHeight, wideHeight } = candidate;
    return { periodSec, height, narrowHeight, wideHeight, cost: periodCost(candidate, found) };
  });
  const favourite = cheapest(priced);
  const roomsMismatch = min(1, lift * favourite.height) - favourite.height;
  const sharedCost = doubtCost(favourite, found) + ringingCost(byLag, wide) - roomsMismatch;
  for (let i = 0; i < priced.length; i++) priced[i].cost += sharedCost;
  return priced;
}
