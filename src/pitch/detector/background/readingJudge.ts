import type { HeardRun, PitchFrame, SpectralLine } from '../../../types';
import { isSameLine } from '../machines/lines';
import { withoutFarVoices } from './farVoices';
import { withoutMachines } from './machines';

export type ReadingJudge = {
  add(frame: PitchFrame): void;
  /** The user's pitches so far, run by run. When in doubt, a voice is theirs, and so is any frame without cues. */
  usersPitchesHz(): number[][];
};

/** Gathers a reading's voiced frames into runs, so that judging the whole of it again takes little time. */
export function createReadingJudge(): ReadingJudge {
  const runs: HeardRun[] = [];
  const machineLines: SpectralLine[] = [];
  const withoutCues: number[] = [];
  let run: HeardRun | undefined;
  const usersRuns = (): HeardRun[] => withoutFarVoices(withoutMachines(runs, machineLines));

  return {
    add({ tMs, hz, voiced, cues }) {
      if (!voiced || hz === null) return;
      if (!cues) return void withoutCues.push(hz);
      if (run?.cues.id !== cues.id) {
        runs.push((run = { cues, startMs: tMs, endMs: tMs, pitchesHz: [] }));
        machineLines.push(...cues.machineLines.filter((line) => !machineLines.some((old) => isSameLine(line, old))));
      }
      run.cues = cues;
      run.endMs = tMs;
      run.pitchesHz.push(hz);
    },
    usersPitchesHz: () => [withoutCues, ...usersRuns().map(({ pitchesHz }) => pitchesHz)],
  };
}
