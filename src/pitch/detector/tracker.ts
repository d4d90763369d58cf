import type { PitchFrame } from '../../types';
import { HOP_MS, WINDOW_MS } from '../audioFormat';
import { HOPS_PER_WINDOW, windowPower } from './band';
import { findCandidates } from './candidates';
import { measureClarity } from './clarity';
import { correlateAll } from './correlation';
import { priceCandidates, type PricedCandidate } from './costs';
import { createFrontEnd, HOP_SAMPLES } from './frontEnd';
import { createJumpFilter } from './jumps';
import { FLOOR_POWER, MIN_CLARITY, pitchInLimits, powerAt } from './limits';
import { createPath } from './path';

export type PitchTracker = {
  /** Takes 16 kHz mono samples, full scale ±1, any number at a time. The array is not kept. */
  push(samples: Float32Array): void;
  /** Hands over the frames still held back for look-ahead. */
  flush(): void;
};

/** The jump filter waits for one more, which makes 40 ms. */
const LOOK_AHEAD_FRAMES = 3;
/** Well under the floor, so that a voice too faint to count can still be told from silence. */
const MIN_ANALYSED_POWER = powerAt(-62);
/** With less of the sound than this, the narrow band holds only aliases of something far higher. */
const MIN_NARROW_SHARE = 0.001;

/** Turns a stream of samples into one frame every 10 ms. docs/detector.md explains the method. */
export function createPitchTracker(onFrame: (frame: PitchFrame) => void): PitchTracker {
  const frontEnd = createFrontEnd(LOOK_AHEAD_FRAMES);
  const path = createPath();
  const jumpFilter = createJumpFilter(onFrame);
  const hop = new Float32Array(HOP_SAMPLES);
  const undecidedPowers: number[] = [];
  let hopFill = 0;
  let hopCount = 0;
  let frameCount = 0;

  function newestCandidates(power: number): PricedCandidate[] {
    const narrow = frontEnd.narrow.window(0);
    if (power < MIN_ANALYSED_POWER || windowPower(narrow) < MIN_NARROW_SHARE * power) return [];
    const wide = frontEnd.wide.window(0);
    const byLag = correlateAll(narrow);
    return priceCandidates(findCandidates(byLag, wide), byLag, wide);
  }

  function decideOldestFrame(): void {
    const power = undecidedPowers.shift() ?? 0;
    const framesAgo = undecidedPowers.length;
    const choice = path.decide(framesAgo);
    const hz = choice && pitchInLimits(choice.periodSec);
    const clarity = choice && hz ? measureClarity(choice, frontEnd.narrow.window(framesAgo)) : 0;
    const voiced = clarity >= MIN_CLARITY && power > FLOOR_POWER;
    jumpFilter.add({ tMs: WINDOW_MS / 2 + HOP_MS * frameCount++, hz: voiced ? hz : null, voiced, clarity });
  }

  function analyseHop(): void {
    frontEnd.add(hop);
    if (++hopCount < HOPS_PER_WINDOW) return;
    const power = frontEnd.power();
    path.extend(newestCandidates(power));
    undecidedPowers.push(power);
    if (undecidedPowers.length > LOOK_AHEAD_FRAMES) decideOldestFrame();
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
