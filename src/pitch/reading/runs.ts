import type { PitchFrame, RunCues } from '../../types';
import { createSustainedLevel } from '../sustainedLevel';

/** The voiced frames of one run: how many, when, their mean pitch, and the cues of the last of them. */
export type HeardRun = { frames: number; startMs: number; endMs: number; hz: number; cues: RunCues };

/** Appends the runs of these frames, the first of which may continue the last run. Frames without cues make none. */
export function gatherRuns(runs: HeardRun[], frames: readonly PitchFrame[]): HeardRun[] {
  let run = runs.at(-1);
  for (let i = 0, count = frames.length; i < count; i++) {
    const { cues, tMs, hz } = frames[i];
    if (!cues || hz === null) continue;
    if (run?.cues.id !== cues.id) runs.push((run = { frames: 0, startMs: tMs, endMs: tMs, hz, cues }));
    run.cues = cues;
    run.endMs = tMs;
    run.hz += (hz - run.hz) / ++run.frames;
  }
  return runs;
}

export const framesIn = (runs: readonly HeardRun[]): number => runs.reduce((sum, run) => sum + run.frames, 0);

/** The index of the run in which so many frames are reached, or −1 if there are fewer. */
export function indexAtFrame(runs: readonly HeardRun[], frames: number): number {
  let passed = 0;
  return runs.findIndex((run) => (passed += run.frames) >= frames);
}

export function sustainedLevelOf(runs: readonly HeardRun[]): number {
  const level = createSustainedLevel();
  for (const { endMs, cues } of runs) level.add(endMs, cues.levelDb);
  return level.db();
}

/** Tells whether a run's pitch lies within the P10–P90 of these runs, widened by the margin each way. */
export function sharesPitchesWith(runs: readonly HeardRun[], marginSemitones: number): (run: HeardRun) => boolean {
  if (runs.length === 0) return () => false;
  const rising = [...runs].sort((one, other) => one.hz - other.hz);
  const [p10Hz, p90Hz] = [0.1, 0.9].map((share) => rising[indexAtFrame(rising, share * framesIn(runs))].hz);
  const margin = 2 ** (marginSemitones / 12);
  return ({ hz }) => hz >= p10Hz / margin && hz <= p90Hz * margin;
}
