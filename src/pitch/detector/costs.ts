import { semitonesBetween } from '../notes';
import { energyAround, type BandWindow } from './band';
import type { Candidate } from './candidates';
import { MIN_MISMATCH, MIN_SPAN_SEC, withoutNoise } from './correlation';
import { HIGHEST_HZ, MAX_JUMP_SEMITONES } from './limits';

const { max, min, sqrt } = Math;

/** About 150 Hz. Mismatch costs its face value at this period. */
const MIDDLE_PERIOD_SEC = 0.0065;
/** A voice's own harmonics often correlate this well at part of its period. */
const RIVAL_MIN_HEIGHT = 0.55;
/** Few speak above this, but a small microphone or a telephone leaves many a second harmonic alone there. */
const HIGH_PITCH_HZ = 230;
// The three factors were fitted on recorded speech and generated signals.
const RIVAL_FACTOR = 10;
const DOUBT_FACTOR = 2;
const RINGING_FACTOR = 2;

/**
 * Whatever repeats after T also repeats after 2T, and a rough voice often matches better there. So a candidate with a
 * good, much shorter rival must be many times more exact to win, as the true period of a dominant second harmonic is.
 * Rivals add up, so a multiple always pays more than the period itself.
 */
function periodCost({ periodSec, height }: Candidate, shortestFirst: Candidate[]): number {
  let rivalry = 0;
  for (let i = 0; semitonesBetween(shortestFirst[i].periodSec, periodSec) > MAX_JUMP_SEMITONES; i++) {
    const rival = shortestFirst[i];
    const likelihood = min(1, rival.periodSec * HIGH_PITCH_HZ) ** 5;
    rivalry += (likelihood * max(0, rival.height - RIVAL_MIN_HEIGHT)) / (1 - RIVAL_MIN_HEIGHT);
  }
  // A long period gives the mouth more time to move, so a low voice is allowed more mismatch.
  const strictness = sqrt(MIDDLE_PERIOD_SEC / max(periodSec, 1 / HIGHEST_HZ));
  return (1 + MIN_MISMATCH - height) * strictness * (1 + RIVAL_FACTOR * rivalry);
}

/** Between the pulses of vocal fry the throat rings like a struck bell: at a high pitch, but one that is dying away. */
function ringingCost({ periodSec }: Candidate, wide: BandWindow): number {
  if (periodSec > 1 / HIGH_PITCH_HZ) return 0;
  const before = energyAround(wide, -MIN_SPAN_SEC / 4, MIN_SPAN_SEC);
  const after = energyAround(wide, MIN_SPAN_SEC / 4, MIN_SPAN_SEC);
  return after < before ? RINGING_FACTOR * (1 - (2 * sqrt(before * after)) / (before + after)) : 0;
}

/** When the cheapest candidate does not match best, the octave is in doubt, and no pitch is better than a wrong one. */
function doubtCost(favourite: Candidate, candidates: Candidate[]): number {
  return DOUBT_FACTOR * candidates.reduce((gap, { height }) => max(gap, height - favourite.height), 0);
}

/**
 * Sets the costs of one frame's candidates, given shortest first. What all of them pay decides only voiced against
 * unvoiced, and so does what they get back for the mismatch that is put down to the room's noise.
 */
export function priceCandidates(candidates: Candidate[], wide: BandWindow, noiseShare: number): void {
  for (const candidate of candidates) candidate.cost = periodCost(candidate, candidates);
  const favourite = candidates.reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best));
  const roomsMismatch = withoutNoise(favourite.height, noiseShare) - favourite.height;
  const sharedCost = doubtCost(favourite, candidates) + ringingCost(favourite, wide) - roomsMismatch;
  for (const candidate of candidates) candidate.cost += sharedCost;
}
