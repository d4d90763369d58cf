import { FRAMES_PER_SECOND, HOPS_PER_WINDOW } from '../audioFormat';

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
  append(hop: Float32Array): void;
  window(hopsAgo: number): BandWindow;
};

export function createBand(rateHz: number, maxHopsAgo: number): Band {
  const hopLength = rateHz / FRAMES_PER_SECOND;
  const length = HOPS_PER_WINDOW * hopLength;
  const keptLength = length + maxHopsAgo * hopLength;
  // The spare room lets several hops be appended for each time the old ones are moved out.
  const samples = new Float32Array(16 * keptLength);
  const energyBefore = new Float64Array(samples.length + 1);
  let end = keptLength;

  /** Works on locals, which Hermes reads faster than captured variables. */
  function write(source: Float32Array): void {
    const target = samples;
    const energies = energyBefore;
    let at = end;
    let energy = energies[at];
    for (let i = 0, count = source.length; i < count; i += 1) {
      const sample = source[i];
      target[at] = sample;
      energy += sample * sample;
      energies[++at] = energy;
    }
    end = at;
  }

  return {
    append(hop) {
      if (end === samples.length) {
        end = 0;
        write(samples.subarray(-keptLength));
      }
      write(hop);
    },
    window: (hopsAgo) => ({ rateHz, samples, energyBefore, start: end - length - hopsAgo * hopLength, length }),
  };
}

/** The energy of a stretch whose middle lies `offsetSec` after the window's. */
export function energyAround(window: BandWindow, offsetSec: number, spanSec: number): number {
  const { energyBefore, start, length, rateHz } = window;
  const from = start + Math.round(length / 2 + (offsetSec - spanSec / 2) * rateHz);
  return energyBefore[from + Math.round(spanSec * rateHz)] - energyBefore[from];
}

export function windowPower({ energyBefore, start, length }: BandWindow): number {
  return (energyBefore[start + length] - energyBefore[start]) / length;
}
