import { FRAMES_PER_SECOND, SAMPLE_RATE_HZ } from '../audioFormat';
import { createBand, HOPS_PER_WINDOW, type Band } from './band';
import { createFilter } from './filters';
import { createHumCanceller } from './hum/canceller';

export const HOP_SAMPLES = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;

const WIDE_RATE_HZ = SAMPLE_RATE_HZ / 2;
const NARROW_RATE_HZ = WIDE_RATE_HZ / 2;
const RUMBLE_BELOW_HZ = 40;
const WIDE_TOP_HZ = 1400;
const NARROW_TOP_HZ = 650;
const PRE_EMPHASIS = 0.9;
/** No microphone delivers this much, whatever its gain. NaN and Infinity fail the same comparison. */
const MAX_HOP_ENERGY = 1e6;

export type FrontEnd = {
  /** The lowest harmonics, which change least from one period to the next. Cheap enough to search at every lag. */
  narrow: Band;
  /** The upper harmonics too, tilted up. A voice repeats here as well; a machine's one resonance does not. */
  wide: Band;
  /** Filters one hop into both bands, overwriting it. */
  add(hop: Float32Array): void;
  /** The mean square of the newest window at the full rate, without DC and mains hum. */
  power(): number;
};

function energyOf(samples: Float32Array): number {
  let energy = 0;
  for (let i = 0, count = samples.length; i < count; i += 1) {
    const sample = samples[i];
    energy += sample * sample;
  }
  return energy;
}

export function createFrontEnd(maxHopsAgo: number): FrontEnd {
  const removeRumble = createFilter('highPass', RUMBLE_BELOW_HZ, SAMPLE_RATE_HZ);
  const limitToWide = createFilter('lowPass', WIDE_TOP_HZ, SAMPLE_RATE_HZ);
  const limitToNarrow = [0, 1].map(() => createFilter('lowPass', NARROW_TOP_HZ, WIDE_RATE_HZ));
  const cancelHum = createHumCanceller(WIDE_RATE_HZ);
  const narrow = createBand(NARROW_RATE_HZ, maxHopsAgo);
  const wide = createBand(WIDE_RATE_HZ, 0);
  const halved = new Float32Array(HOP_SAMPLES / 2);
  const tilted = new Float32Array(halved.length);
  const hopEnergies = new Array<number>(HOPS_PER_WINDOW).fill(0);
  let last = 0;

  return {
    narrow,
    wide,
    add(hop) {
      if (!(energyOf(hop) < MAX_HOP_ENERGY)) hop.fill(0);
      removeRumble(hop, hop.length);
      const energy = energyOf(hop);
      limitToWide(hop, hop.length);
      for (let i = 0; i < 80; i += 1) halved[i] = hop[2 * i];
      hopEnergies.shift();
      hopEnergies.push(energy * cancelHum(halved));
      for (let i = 0; i < 80; i += 1) {
        tilted[i] = halved[i] - PRE_EMPHASIS * last;
        last = halved[i];
      }
      wide.append(tilted, 1);
      for (const filter of limitToNarrow) filter(halved, halved.length);
      narrow.append(halved, 2);
    },
    power: () => hopEnergies.reduce((sum, energy) => sum + energy) / (HOPS_PER_WINDOW * HOP_SAMPLES),
  };
}
