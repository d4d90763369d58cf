import { FRAMES_PER_SECOND } from '../../audioFormat';
import { createHumModel, type HumModel } from './model';

const MAINS_HZ = [50, 60];
/** A newly proven model takes over when it leaves this much less: the hum has changed, or the phone has moved. */
const TAKEOVER_RATIO = 0.25;

/** Takes mains hum out of one hop, in place, and returns the share of the hop's power that is left. */
export type HumCanceller = (hop: Float32Array) => number;

/**
 * Subtracts a learned copy of the hum. A notch filter would also cut a voice at 100 or 120 Hz; this leaves the voice
 * alone, and changes nothing at all until hum has been proven.
 */
export function createHumCanceller(rateHz: number): HumCanceller {
  const residual = new Float32Array(rateHz / FRAMES_PER_SECOND);
  const trialResidual = new Float32Array(residual.length);
  const trials = MAINS_HZ.map(createHumModel);
  let proven: HumModel | null = null;

  function runTrials(hop: Float32Array, shareToBeat: number): void {
    trials.forEach((trial, index) => {
      const shareLeft = trial.follow(hop, trialResidual);
      if (trial.verdict() === 'proven' && shareLeft < shareToBeat) proven = trial;
      if (trial.verdict() !== 'open') trials[index] = createHumModel(MAINS_HZ[index]);
    });
  }

  return (hop) => {
    if (!proven) {
      runTrials(hop, Infinity);
      return 1;
    }
    const shareLeft = proven.follow(hop, residual);
    if (proven.verdict() === 'refuted') proven = null;
    runTrials(hop, TAKEOVER_RATIO * shareLeft);
    hop.set(residual);
    return Math.min(1, shareLeft);
  };
}
