import type { Candidate } from './candidates';

/** What it costs to call a frame unvoiced. All costs are in the same unit: mismatch, or 1 − correlation. */
const UNVOICED_COST = 0.37;
/** Noise correlates by chance for a frame or two; a syllable lasts long enough to repay its start and its end. */
const VOICING_CHANGE_COST = 0.32;
/** Dear enough to bridge a stray frame, and cheap enough that a real leap is followed within the look-ahead. */
const COST_PER_OCTAVE_MOVED = 0.85;

/** The end of the cheapest path that reaches this candidate. A null candidate stands for unvoiced. */
type Step = { candidate: Candidate | null; totalCost: number; previous: Step | null };

export type Path = {
  extend(candidates: Candidate[]): void;
  /** What the cheapest path so far chose that many frames ago. Anything older is forgotten. */
  decide(framesAgo: number): Candidate | null;
};

function moveCost(from: Candidate | null, to: Candidate | null): number {
  if (from && to) return COST_PER_OCTAVE_MOVED * Math.abs(Math.log2(to.periodSec / from.periodSec));
  return from || to ? VOICING_CHANGE_COST : 0;
}

function cheapestStepTo(candidate: Candidate | null, ends: Step[]): Step {
  let previous = ends[0];
  let lowestCost = Infinity;
  for (let i = 0; i < ends.length; i++) {
    const cost = ends[i].totalCost + moveCost(ends[i].candidate, candidate);
    if (cost < lowestCost) {
      lowestCost = cost;
      previous = ends[i];
    }
  }
  return { candidate, totalCost: lowestCost + (candidate ? candidate.cost : UNVOICED_COST), previous };
}

function stepBack(step: Step, frames: number): Step {
  return frames > 0 && step.previous ? stepBack(step.previous, frames - 1) : step;
}

/** The Viterbi algorithm over each frame's candidates, deciding a few frames late instead of at the end. */
export function createPath(): Path {
  let ends: Step[] = [{ candidate: null, totalCost: 0, previous: null }];

  return {
    extend(candidates) {
      const next = [cheapestStepTo(null, ends)];
      for (let i = 0; i < candidates.length; i++) next.push(cheapestStepTo(candidates[i], ends));
      ends = next;
    },
    decide(framesAgo) {
      let cheapest = ends[0];
      for (let i = 0; i < ends.length; i++) {
        stepBack(ends[i], framesAgo).previous = null;
        if (ends[i].totalCost < cheapest.totalCost) cheapest = ends[i];
      }
      return stepBack(cheapest, framesAgo).candidate;
    },
  };
}
