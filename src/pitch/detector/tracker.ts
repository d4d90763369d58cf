import type { PitchFrame } from '../../types';
import { HOP_MS, WINDOW_MS } from '../audioFormat';
import { HOPS_PER_WINDOW, windowPower } from './band';
import { findCandidates } from './candidates';
import { peakNear } from './correlation';
import { createFrontEnd, HOP_SAMPLES } from './frontEnd';
import { createJumpFilter } from './jumps';
import { FLOOR_POWER, HIGHEST_HZ, LOWEST_HZ, MIN_CLARITY, powerAt } from './limits';
import { createPath, LOOK_AHEAD_FRAMES } from './path';

export type PitchTracker = {
  /** Takes 16 kHz mono samples, full scale ±1, any number at a time. The array is not kept. */
  push(samples: Float32Array): void;
  /** Hands over the frames still held back for look-ahead. */
  flush(): void;
};

const QUIETEST_DBFS = -62;
const MIN_NARROW_SHARE = 0.001;
const SHIFT_SEC = 0.005;
const EDGE = 1.003;

export function createPitchTracker(onFrame: (frame: PitchFrame) => void): PitchTracker {
  const frontEnd = createFrontEnd(LOOK_AHEAD_FRAMES);
  const path = createPath();
  const jumpFilter = createJumpFilter(onFrame);
  const hop = new Float32Array(HOP_SAMPLES);
  const undecidedPowers: number[] = [];
  let hopFill = 0;
  let hopCount = 0;
  let frameCount = 0;

  function decideOldestFrame(): void {
    const power = undecidedPowers.shift() ?? 0;
    const framesAgo = undecidedPowers.length;
    const choice = path.decide(framesAgo);
    const tMs = WINDOW_MS / 2 + HOP_MS * frameCount++;
    const hz = choice ? 1 / choice.periodSec : 0;
    let clarity = 0;
    if (choice && hz > LOWEST_HZ / EDGE && hz < HIGHEST_HZ * EDGE) {
      const window = frontEnd.narrow.window(framesAgo);
      clarity = choice.height;
      for (const shift of [-SHIFT_SEC, 0, SHIFT_SEC])
        clarity = Math.max(clarity, peakNear(window, choice.periodSec, shift).height);
    }
    const voiced = clarity >= MIN_CLARITY && power > FLOOR_POWER;
    jumpFilter.add({ tMs, hz: voiced ? Math.min(HIGHEST_HZ, Math.max(LOWEST_HZ, hz)) : null, voiced, clarity });
  }

  function analyseHop(): void {
    frontEnd.add(hop);
    if (++hopCount < HOPS_PER_WINDOW) return;
    const power = frontEnd.power();
    const narrow = frontEnd.narrow.window(0);
    const audible = power > powerAt(QUIETEST_DBFS) && windowPower(narrow) > MIN_NARROW_SHARE * power;
    path.extend(audible ? findCandidates(narrow, frontEnd.wide.window(0)) : []);
    if (undecidedPowers.push(power) > LOOK_AHEAD_FRAMES) decideOldestFrame();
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
      while (undecidedPowers.length > 0) decideOldestFrame();
      jumpFilter.flush();
    },
  };
}
