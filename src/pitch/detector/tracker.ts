import type { PitchFrame } from '../../types';
import { HOP_MS, HOP_SAMPLES, HOPS_PER_WINDOW, WINDOW_MS } from '../audioFormat';
import { measureClarity } from './clarity';
import { createFrontEnd } from './frontEnd';
import { createJumpFilter } from './jumps';
import { MIN_CLARITY, pitchInLimits } from './limits';
import { createMachineFilter } from './machines/machineFilter';
import { createPath } from './path';
import { settleOnStep } from './steps';
import { createVoicing } from './voicing';
import { createWindowAnalyser, type WindowAnalysis } from './windowAnalysis';

export type PitchTracker = {
  /** Takes 16 kHz mono samples, full scale ±1, any number at a time. The array is not kept. */
  push(samples: Float32Array): void;
  /** Hands over the frames still held back for look-ahead. */
  flush(): void;
};

/** The jump filter waits for one more, which makes 40 ms. */
const LOOK_AHEAD_FRAMES = 3;

/** Turns a stream of samples into one frame every 10 ms. docs/detector.md explains the method. */
export function createPitchTracker(onFrame: (frame: PitchFrame) => void): PitchTracker {
  const machines = createMachineFilter();
  const frontEnd = createFrontEnd(LOOK_AHEAD_FRAMES, machines.clean);
  const path = createPath();
  const voicing = createVoicing(machines);
  const jumpFilter = createJumpFilter(onFrame);
  const hop = new Float32Array(HOP_SAMPLES);
  const undecided: WindowAnalysis[] = [];
  let hopFill = 0;
  let hopCount = 0;
  /** Of the oldest undecided frame. */
  let tMs = WINDOW_MS / 2;
  const analyseWindow = createWindowAnalyser(frontEnd, machines, (hz) => voicing.expectsVoice(tMs, hz));

  function decideOldestFrame(): void {
    const { noiseShare, narrowPower } = undecided[0];
    const framesAgo = undecided.length - 1;
    const choice = path.decide(framesAgo);
    const hz = choice && pitchInLimits(choice.periodSec);
    const clarity = choice && hz ? measureClarity(choice, frontEnd.narrow.window(framesAgo), noiseShare) : 0;
    const cues = hz && clarity >= MIN_CLARITY && voicing.judge(tMs, hz, undecided);
    if (cues) {
      machines.hearVoice(hz, narrowPower, cues);
      jumpFilter.add({ tMs, hz: settleOnStep(hz), voiced: true, clarity, cues });
    } else {
      jumpFilter.add({ tMs, hz: null, voiced: false, clarity });
    }
    undecided.shift();
    tMs += HOP_MS;
  }

  function analyseHop(): void {
    frontEnd.add(hop);
    if (++hopCount < HOPS_PER_WINDOW) return;
    const analysis = analyseWindow();
    path.extend(analysis.candidates);
    if (undecided.push(analysis) > LOOK_AHEAD_FRAMES) decideOldestFrame();
  }

  return {
    push(samples) {
      for (let taken = 0; taken < samples.length;) {
        const part = samples.subarray(taken, taken + HOP_SAMPLES - hopFill);
        hop.set(part, hopFill);
        taken += part.length;
        hopFill = (hopFill + part.length) % HOP_SAMPLES;
        if (hopFill === 0) analyseHop();
      }
    },
    flush() {
      while (undecided.length > 0) decideOldestFrame();
      jumpFilter.flush();
    },
  };
}
