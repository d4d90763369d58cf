import type { RunCues } from '../../types';
import { semitonesBetween } from '../notes';
import { MAX_STEP_SEMITONES } from './limits';
import type { MachineFilter } from './machines/machineFilter';
import { createMotionWatch, createRepeatWatch } from './motion';
import type { WindowAnalysis } from './windowAnalysis';

/** A pitch counts as unbroken across a gap this short. */
const MAX_GAP_MS = 30;
/** A long syllable. A faint note that happens to continue one is then judged apart from it. */
const MAX_RUN_FRAMES = 50;

const startRun = (id: number) => ({ id, frames: 0, sumHz: 0, levelSumDb: 0, powerSum: 0, moving: 0, repeating: 0 });

type RunFollower = (tMs: number, hz: number, window: WindowAnalysis) => RunCues;

/** Groups the frames that have a clear pitch into runs, and returns what is known of each frame's run so far. */
export function createRunFollower(machines: MachineFilter): RunFollower {
  const watchRepeats = createRepeatWatch();
  let watchMotion = createMotionWatch();
  let run = startRun(0);
  let unbrokenFrames = 0;
  let lastMs = -Infinity;
  let lastHz = 0;

  return (tMs, hz, { levelDb, narrowPower }) => {
    if (tMs - lastMs > MAX_GAP_MS || Math.abs(semitonesBetween(lastHz, hz)) > MAX_STEP_SEMITONES) {
      watchMotion = createMotionWatch();
      unbrokenFrames = 0;
    }
    if (unbrokenFrames++ % MAX_RUN_FRAMES === 0) run = startRun(run.id + 1);
    lastMs = tMs;
    lastHz = hz;

    const cents = 1200 * Math.log2(hz);
    const frames = ++run.frames;
    run.sumHz += hz;
    run.levelSumDb += levelDb;
    run.powerSum += narrowPower;
    const power = run.powerSum / frames;
    if (watchMotion(cents)) run.moving++;
    if (watchRepeats(cents)) run.repeating++;
    return {
      id: run.id,
      frames,
      unbrokenFrames,
      hz: run.sumHz / frames,
      levelDb: run.levelSumDb / frames,
      power,
      hasMoved: run.moving > 0,
      isExact: run.repeating > frames / 2,
      steadyLine: machines.steadyLine(power),
      machineLines: machines.provenLines(),
    };
  };
}
