import { FRAMES_PER_SECOND } from '../../audioFormat';

/** One standard deviation of the first guess. */
const START_SPREAD_HZ = 1;
/** A model that strays this far is following something else. */
const MAX_OFFSET_HZ = 3;
/** How far a grid or a motor drifts in a second. */
const WANDER_HZ = 0.03;

export type PhaseTracker = {
  /** Where in the cycle the current hop starts, from 0 to 1. */
  phase(): number;
  cyclesPerHop(): number;
  /** Takes a measurement of how far the tone is ahead of `phase`, in cycles, and of that measurement's variance. */
  correct(errorCycles: number, variance: number): void;
  isNearNominal(): boolean;
  /** The waveform has moved this share of the way to the sound, and so taken up that share of any phase error. */
  absorb(share: number): void;
  nextHop(): void;
};

/**
 * A Kalman filter over the tone's phase and frequency. It locks on within a few cycles, and then grows sure enough of
 * the frequency to stay in step through a sentence, when the tone can barely be heard.
 */
export function createPhaseTracker(nominalHz: number): PhaseTracker {
  const nominalRate = nominalHz / FRAMES_PER_SECOND;
  const maxOffset = MAX_OFFSET_HZ / FRAMES_PER_SECOND;
  const wanderVariance = (WANDER_HZ / FRAMES_PER_SECOND) ** 2 / FRAMES_PER_SECOND;
  let phase = 0;
  let rateOffset = 0;
  let phaseVariance = 0;
  let covariance = 0;
  let rateVariance = (START_SPREAD_HZ / FRAMES_PER_SECOND) ** 2;

  return {
    phase: () => phase - Math.floor(phase),
    cyclesPerHop: () => nominalRate + rateOffset,
    correct(errorCycles, variance) {
      const phaseGain = phaseVariance / (phaseVariance + variance);
      const rateGain = covariance / (phaseVariance + variance);
      phase += phaseGain * errorCycles;
      rateOffset = rateOffset + rateGain * errorCycles;
      rateVariance -= rateGain * covariance;
      covariance *= 1 - phaseGain;
      phaseVariance *= 1 - phaseGain;
    },
    isNearNominal: () => Math.abs(rateOffset) <= maxOffset,
    absorb(share) {
      phaseVariance *= (1 - share) ** 2;
      covariance *= 1 - share;
    },
    nextHop() {
      phase += nominalRate + rateOffset;
      phaseVariance += 2 * covariance + rateVariance;
      covariance += rateVariance;
      rateVariance += wanderVariance;
    },
  };
}
