import type { PitchFrame } from '../../types';
import { HOP_MS, WINDOW_MS } from '../audioFormat';
import { HOPS_PER_WINDOW } from './band';
import { measureClarity } from './clarity';
import { cheapest } from './costs';
import { createFrontEnd, HOP_SAMPLES } from './frontEnd';
import { createJumpFilter } from './jumps';
import { pitchInLimits } from './limits';
import { createPath } from './path';
import { createSpeaker } from './speaker';
import { createToneCanceller } from './steadyTone/canceller';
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
  const speaker = createSpeaker();
  const canceller = createToneCanceller(speaker);
  const frontEnd = createFrontEnd(LOOK_AHEAD_FRAMES, canceller.clean);
  const analyseWindow = createWindowAnalyser(frontEnd, speaker);
  const path = createPath();
  const voicing = createVoicing(speaker);
  const jumpFilter = createJumpFilter(onFrame);
  const hop = new Float32Array(HOP_SAMPLES);
  const undecided: WindowAnalysis[] = [];
  let hopFill = 0;
  let hopCount = 0;
  let frameCount = 0;

  function decideOldestFrame(): void {
    let peakDb = -Infinity;
    for (let i = 0; i < undecided.length; i++) if (undecided[i].levelDb > peakDb) peakDb = undecided[i].levelDb;
    const { levelDb, standsOut, lift } = undecided.shift()!;
    const framesAgo = undecided.length;
    const choice = path.decide(framesAgo);
    const hz = choice && pitchInLimits(choice.periodSec);
    const clarity = choice && hz ? measureClarity(choice, frontEnd.narrow.window(framesAgo), lift) : 0;
    const tMs = WINDOW_MS / 2 + HOP_MS * frameCount++;
    jumpFilter.add(voicing.judge({ tMs, hz, clarity, levelDb, peakDb, standsOut, overTone: canceller.sureTone() }));
  }

  function analyseHop(): void {
    frontEnd.add(hop);
    if (++hopCount < HOPS_PER_WINDOW) return;
    const analysis = analyseWindow(voicing.isMidSpeech());
    if (voicing.isHoldingNote()) canceller.dropTrial();
    else if (analysis.repeats) canceller.tryPitch(cheapest(analysis.candidates), analysis.levelDb);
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
