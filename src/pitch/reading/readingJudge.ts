import type { HeardRun, PitchFrame, SpectralLine } from '../../types';
import { isSameLine } from '../detector/machines/lines';
import { withoutFarVoices } from './farVoices';
import { withoutMachines } from './machines';

/**
 * The judge returns the runs among these frames that are background. When in doubt a voice is the user's, and so is any
 * frame without cues. Frames may be appended between calls: it reads the new ones, and judges all the runs again.
 */
export function createReadingJudge(frames: readonly PitchFrame[]): () => HeardRun[] {
  const runs: HeardRun[] = [];
  const machineLines: SpectralLine[] = [];
  let framesRead = 0;

  return () => {
    for (let i = framesRead, run = runs.at(-1); i < frames.length; i++) {
      const { cues } = frames[i];
      if (!cues) continue;
      if (run?.cues.id !== cues.id) {
        runs.push((run = { cues, first: frames[i], last: frames[i], voicedFrames: 0 }));
        machineLines.push(...cues.machineLines.filter((line) => !machineLines.some((old) => isSameLine(line, old))));
      }
      run.cues = cues;
      run.last = frames[i];
      run.voicedFrames++;
    }
    framesRead = frames.length;
    const users = new Set(withoutFarVoices(withoutMachines(runs, machineLines)));
    return runs.filter((run) => !users.has(run));
  };
}

/** A reading's voiced frames, in order: those that its result counts, and those that it leaves out. */
export type SplitReading = { kept: PitchFrame[]; leftOut: PitchFrame[] };

export function splitReading(frames: readonly PitchFrame[]): SplitReading {
  const leftOutIds = new Set(createReadingJudge(frames)().map(({ cues }) => cues.id));
  const split: SplitReading = { kept: [], leftOut: [] };
  for (const frame of frames) {
    if (frame.voiced) (frame.cues && leftOutIds.has(frame.cues.id) ? split.leftOut : split.kept).push(frame);
  }
  return split;
}
