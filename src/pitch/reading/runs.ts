import type { PitchFrame, RunCues } from '../../types';
import { percentileOfSorted } from '../percentile';
import { createSustainedLevel } from '../sustainedLevel';

/** Five pitches a second show a voice's range, and are quick to sort. */
const FRAMES_PER_SAMPLE = 20;

/** The voiced frames of one run, with the cues of the last of them. */
export type HeardRun = { frames: PitchFrame[]; startMs: number; endMs: number; cues: RunCues };

function toRun(frames: PitchFrame[]): HeardRun {
  const last = frames[frames.length - 1];
  return { frames, startMs: frames[0].tMs, endMs: last.tMs, cues: last.cues! };
}

/** Voiced frames without cues, as from another detector, belong to no run. */
export function gatherRuns(frames: readonly PitchFrame[]): { runs: HeardRun[]; loose: PitchFrame[] } {
  const groups: PitchFrame[][] = [];
  const loose: PitchFrame[] = [];
  let group = loose;
  let groupId = NaN;
  for (let i = 0, count = frames.length; i < count; i++) {
    const frame = frames[i];
    const { cues } = frame;
    if (!cues) {
      if (frame.voiced) loose.push(frame);
    } else if (cues.id === groupId) {
      group.push(frame);
    } else {
      groupId = cues.id;
      groups.push((group = [frame]));
    }
  }
  return { runs: groups.map(toRun), loose };
}

export const framesIn = (runs: readonly HeardRun[]): number => runs.reduce((sum, run) => sum + run.frames.length, 0);

/** The index of the run in which so many frames are reached, or −1 if there are fewer. */
export function indexAtFrame(runs: readonly HeardRun[], frames: number): number {
  let passed = 0;
  return runs.findIndex((run) => (passed += run.frames.length) >= frames);
}

export function sustainedLevelOf(runs: readonly HeardRun[]): number {
  const level = createSustainedLevel();
  for (const { endMs, cues } of runs) level.add(endMs, cues.levelDb);
  return level.db();
}

/** The runs' pitches at even steps through their voiced time, ascending. */
function samplePitches(runs: readonly HeardRun[]): Float64Array {
  const pitches: number[] = [];
  let passed = 0;
  for (const { frames, cues } of runs) {
    passed += frames.length;
    while (pitches.length * FRAMES_PER_SAMPLE < passed) pitches.push(cues.hz);
  }
  return new Float64Array(pitches).sort();
}

/** Tells whether a run's pitch lies within the P10–P90 of these runs, widened by the margin each way. */
export function sharesPitchesWith(runs: readonly HeardRun[], marginSemitones: number): (run: HeardRun) => boolean {
  const ascending = samplePitches(runs);
  const margin = 2 ** (marginSemitones / 12);
  const [lowHz, highHz] = [percentileOfSorted(ascending, 10) / margin, percentileOfSorted(ascending, 90) * margin];
  return ({ cues }) => cues.hz >= lowHz && cues.hz <= highHz;
}
