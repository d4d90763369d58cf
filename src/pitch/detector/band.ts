import { FRAMES_PER_SECOND, HOP_MS, WINDOW_MS } from '../audioFormat';

export const HOPS_PER_WINDOW = WINDOW_MS / HOP_MS;

/** One 40 ms window, as a position in its band's buffers. Valid until the band's next `append`. */
export type BandWindow = {
  rateHz: number;
  samples: Float32Array;
  /** `energyBefore[i]` is the sum of the squares of the samples before `i`, so any stretch costs one subtraction. */
  energyBefore: Float64Array;
  start: number;
  length: number;
};

/** The last few windows of one filtered copy of the sound. */
export type Band = {
  /** Takes one hop from every `stride`-th sample. */
  append(source: Float32Array, stride: number): void;
  window(hopsAgo: number): BandWindow;
};

export function createBand(rateHz: number, maxHopsAgo: number): Band {
  const hopLength = rateHz / FRAMES_PER_SECOND;
  const length = HOPS_PER_WINDOW * hopLength;
  const keptLength = length + maxHopsAgo * hopLength;
  // The spare room lets several hops be appended for each time the old ones are moved out.
  const samples = new Float32Array(4 * keptLength);
  const energyBefore = new Float64Array(samples.length + 1);
  let end = keptLength;

  function write(source: Float32Array, stride: number, count: number): void {
    const target = samples;
    const energies = energyBefore;
    let at = end;
    let energy = energies[at];
    for (let from = 0, stop = count * stride; from < stop; from += stride) {
      const sample = source[from];
      target[at] = sample;
      energy += sample * sample;
      energies[++at] = energy;
    }
    end = at;
  }

  return {
    append(source, stride) {
      if (end === samples.length) {
        end = 0;
        write(samples.subarray(-keptLength), 1, keptLength);
      }
      write(source, stride, hopLength);
    },
    window: (hopsAgo) => ({ rateHz, samples, energyBefore, start: end - length - hopsAgo * hopLength, length }),
  };
}

export function windowPower({ energyBefore, start, length }: BandWindow): number {
  return (energyBefore[start + length] - energyBefore[start]) / length;
}
