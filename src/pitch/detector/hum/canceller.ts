import { FRAMES_PER_SECOND } from '../../audioFormat';
import { createHumModel } from './model';

const MAINS_HZ = [50, 60];

/** Takes mains hum out of one hop, in place, and returns the share of the hop's power that is left. */
export type HumCanceller = (hop: Float32Array) => number;

export function createHumCanceller(rateHz: number): HumCanceller {
  const residual = new Float32Array(rateHz / FRAMES_PER_SECOND);
  let models = MAINS_HZ.map(createHumModel);

  return (hop) => {
    const proven = models.find((model) => model.verdict() === 'proven');
    if (proven) {
      const share = proven.follow(hop, residual);
      if (proven.verdict() === 'refuted') {
        models = MAINS_HZ.map(createHumModel);
        return 1;
      }
      hop.set(residual);
      return Math.min(1, share);
    }
    models = models.map((model, index) => {
      model.follow(hop, residual);
      return model.verdict() === 'refuted' ? createHumModel(MAINS_HZ[index]) : model;
    });
    return 1;
  };
}
