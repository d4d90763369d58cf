import type { Candidate } from './candidates';

const { abs } = Math;

export const LOOK_AHEAD_FRAMES = 3;

const UNVOICED_COST = 0.28;
const VOICING_CHANGE_COST = 0.25;
const COST_PER_OCTAVE_MOVED = 0.5;

/** The end of the cheapest path that reaches this candidate; null stands for unvoiced. */
type Step = { candidate: Candidate | null; totalCost: number; previous: Step | null };

export type Path = {
  extend(candidates: Candidate[]): void;
  /** What the cheapest path so far chose that many frames ago. Anything older is forgotten. */
  decide(framesAgo: number): Candidate | null;
};

function moveCost(from: Candidate | null, to: Candidate | null): number {
  if (from && to) return COST_PER_OCTAVE_MOVED * abs(to.octave - from.octave);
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

/** The Viterbi algorithm over each frame's candidates, deciding a few frames late instead of at the end. */
export function createPath(): Path {
  let ends: Step[] = [{ candidate: null, totalCost: 0, previous: null }];

  return {
    extend(candidates) {
      ends = [null, ...candidates].map((candidate) => cheapestStepTo(candidate, ends));
    },
    decide(framesAgo) {
      let step = ends.reduce((best, end) => (end.totalCost < best.totalCost ? end : best));
      for (let i = 0; i < framesAgo; i++) step = step.previous ?? step;
      step.previous = null;
      return step.candidate;
    },
  };
}
