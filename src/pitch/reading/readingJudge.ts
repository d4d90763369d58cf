import type { PitchFrame } from '../../types';
import { withoutStrayEnds } from './ends';
import { withoutFarVoices } from './farVoices';
import { withoutMachines } from './machines';
import { findReader } from './reader';
import { gatherRuns, type HeardRun } from './runs';
import { eitherVoicesOrTones } from './tones';

/** The runs that are the reader's. When in doubt a voice is theirs. docs/detector.md has a worked example. */
export function runsToKeep(runs: readonly HeardRun[]): readonly HeardRun[] {
  const voices = eitherVoicesOrTones(withoutMachines(runs));
  const reader = findReader(voices);
  return withoutStrayEnds(withoutFarVoices(voices, reader), reader);
}

/** A reading's voiced frames, in order: those that its result counts, and those that it leaves out. */
export type SplitReading = { kept: PitchFrame[]; leftOut: PitchFrame[] };

export function splitReading(frames: readonly PitchFrame[]): SplitReading {
  const { runs, loose } = gatherRuns(frames);
  const kept = runsToKeep(runs);
  const isKept = new Set(kept);
  return {
    kept: loose.concat(...kept.map((run) => run.frames)),
    leftOut: runs.filter((run) => !isKept.has(run)).flatMap((run) => run.frames),
  };
}
