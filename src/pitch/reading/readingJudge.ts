import type { PitchFrame } from '../../types';
import { withoutStrayEnds } from './ends';
import { withoutFarVoices } from './farVoices';
import { withoutMachines } from './machines';
import { findReader } from './reader';
import { gatherRuns, type HeardRun } from './runs';
import { eitherVoicesOrTones } from './tones';

/** The runs that are not the reader's. When in doubt a voice is theirs. docs/detector.md has a worked example. */
export function runsToLeaveOut(runs: readonly HeardRun[]): HeardRun[] {
  const voices = eitherVoicesOrTones(withoutMachines(runs));
  const reader = findReader(voices);
  const kept = new Set(withoutStrayEnds(withoutFarVoices(voices, reader), reader));
  return runs.filter((run) => !kept.has(run));
}

/** A reading's voiced frames, in order: those that its result counts, and those that it leaves out. */
export type SplitReading = { kept: PitchFrame[]; leftOut: PitchFrame[] };

export function splitReading(frames: readonly PitchFrame[]): SplitReading {
  const leftOutIds = new Set(runsToLeaveOut(gatherRuns([], frames)).map(({ cues }) => cues.id));
  const split: SplitReading = { kept: [], leftOut: [] };
  for (const frame of frames) {
    if (frame.voiced) (frame.cues && leftOutIds.has(frame.cues.id) ? split.leftOut : split.kept).push(frame);
  }
  return split;
}
