import { FRAMES_PER_SECOND } from '../../audioFormat';
import { createHumModel } from './model';

const MAINS_HZ = [50, 60];

/** Takes mains hum out of one hop, in place, and returns the share of the hop's power that is left. */
export type HumCanceller = (hop: Float32Array) => number;

/**
 * Subtracts a learned copy of the hum. A notch filter would also cut a voice at 100 or 120 Hz; this leaves the voice
 * alone, and changes nothing at all until hum has been proven.
 */
export function createHumCanceller(rateHz: number): HumCanceller {
  const residual = new Float32Array(rateHz / FRAMES_PER_SECOND);
  const models = MAINS_HZ.map(createHumModel);

  function follow(index: number, hop: Float32Array): number {
    const shareLeft = models[index].follow(hop, residual);
    if (models[index].verdict() === 'refuted') models[index] = createHumModel(MAINS_HZ[index]);
    return shareLeft;
  }

  return (hop) => {
    const proven = models.findIndex((model) => model.verdict() === 'proven');
    if (proven < 0) {
      for (let index = 0; index < models.length; index++) follow(index, hop);
      return 1;
    }
    const shareLeft = follow(proven, hop);
    hop.set(residual);
    return Math.min(1, shareLeft);
  };
}
