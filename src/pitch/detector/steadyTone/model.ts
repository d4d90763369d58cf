import type { SteadyTone } from '../../../types';
import { FRAMES_PER_SECOND } from '../../audioFormat';
import { levelOf } from '../decibels';
import { createEvidence, LEARNING_HOPS, type Verdict } from './evidence';
import { createPhaseTracker } from './phaseTracker';
import { createWaveform, hasLowHarmonics, learnWaveform, subtractWaveform, waveformPower } from './waveform';

const MAINS_HZ = [50, 60];
/** No grid strays this far. */
const MAINS_WITHIN_HZ = 0.8;
/** Even at 100 or 120 Hz, a person's note gets this long to show a wobble. */
const MAINS_PROOF_HOPS = 15;
/** A hop this many times louder than the tone is speech, and only nudges the phase. Buzz comes in bursts of less. */
const COVERED_RATIO = 6;
/** The waveform is a weighted mean over about the last 50 hops that it was heard in. */
const WEIGHT_KEPT_PER_HOP = 0.98;
/** No hop counts as cleaner than 20 dB, so that the model can still follow a tone that changes. */
const MIN_NOISE_SHARE = 0.01;
/** Low-pitched noise changes slowly: a hop holds about this many independent samples of it. */
const INDEPENDENT_SAMPLES_PER_HOP = 4;
/** Keeps silence from dividing by zero. */
const TINY = 1e-14;

export type ToneModel = {
  /** Writes the hop without the modelled tone into `residual`, learns from it, and returns the share of power left. */
  follow(hop: Float32Array, residual: Float32Array): number;
  verdict(): Verdict;
  tone(): SteadyTone;
  isMainsHum(): boolean;
};

/** The longest cycle that holds the pitch, since hum heard at 120 or 180 Hz has parts at 60 Hz too. */
function cycleHolding(pitchHz: number): number {
  return pitchHz / Math.max(1, Math.floor(pitchHz / (MAINS_HZ[0] - MAINS_WITHIN_HZ)));
}

/** The guess that there is a steady tone near one pitch. Each hop is predicted before it is learned from. */
export function createToneModel(pitchHz: number): ToneModel {
  const waveform = createWaveform();
  const tracker = createPhaseTracker(cycleHolding(pitchHz));
  const evidence = createEvidence();
  let totalWeight = 0;
  let power = 0;

  /** Hops count by the inverse of their noise, so a pause outweighs faint speech. */
  function learn(hop: Float32Array, cycles: number, noisePower: number): void {
    totalWeight = WEIGHT_KEPT_PER_HOP * totalWeight + 1 / noisePower;
    const hopShare = 1 / noisePower / totalWeight;
    learnWaveform(waveform, tracker.phase(), cycles, hop, Math.min(1, hopShare / cycles));
    tracker.absorb(hopShare);
    power = waveformPower(waveform);
  }

  const cycleHz = (): number => tracker.cyclesPerHop() * FRAMES_PER_SECOND;

  return {
    follow(hop, residual) {
      const cycles = tracker.cyclesPerHop();
      const fit = subtractWaveform(waveform, tracker.phase(), cycles, hop, residual);
      const inputPower = fit.inputPower + TINY;
      const shareLeft = (fit.residualPower + TINY) / inputPower;
      const noisePower = (shareLeft + MIN_NOISE_SHARE) * inputPower;
      tracker.correct(fit.phaseErrorCycles, noisePower / fit.slopePower / INDEPENDENT_SAMPLES_PER_HOP);
      if (evidence.hops() >= LEARNING_HOPS && inputPower > COVERED_RATIO * power) {
        evidence.skip();
      } else {
        learn(hop, cycles, noisePower);
        evidence.weigh(shareLeft, (fit.phaseErrorCycles ** 2 * fit.slopePower) / inputPower);
      }
      tracker.nextHop();
      return shareLeft;
    },
    verdict: () => (tracker.isNearNominal() ? evidence.verdict() : 'refuted'),
    tone: () => ({ cycleHz: cycleHz(), levelDb: levelOf(power) }),
    isMainsHum: () =>
      evidence.hops() >= MAINS_PROOF_HOPS &&
      MAINS_HZ.some((hz) => Math.abs(cycleHz() - hz) < MAINS_WITHIN_HZ) &&
      hasLowHarmonics(waveform),
  };
}
