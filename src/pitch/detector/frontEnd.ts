import { FRAMES_PER_SECOND, SAMPLE_RATE_HZ } from '../audioFormat';
import { createBand, HOPS_PER_WINDOW, type Band } from './band';
import { createHighPass, createLowPass } from './filters';
import { createHumCanceller } from './hum/canceller';

export const HOP_SAMPLES = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;

const WIDE_RATE_HZ = SAMPLE_RATE_HZ / 2;
export const NARROW_RATE_HZ = WIDE_RATE_HZ / 2;
/** Low enough to take under half a decibel off 60 Hz. */
const DC_BELOW_HZ = 20;
/** With the tilt, the wide band favours the region of a vowel's first two resonances. */
const WIDE_TOP_HZ = 1400;
const TILT_BELOW_HZ = 1000;
/** Just above the highest pitch. */
export const NARROW_TOP_HZ = 650;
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

export function createFrontEnd(maxHopsAgo: number): FrontEnd {
  let removeDc = createHighPass(DC_BELOW_HZ, SAMPLE_RATE_HZ);
  const limitToWide = createLowPass(WIDE_TOP_HZ, SAMPLE_RATE_HZ);
  const cancelHum = createHumCanceller(WIDE_RATE_HZ);
  const tilt = createHighPass(TILT_BELOW_HZ, WIDE_RATE_HZ);
  const limitToNarrow = createLowPass(NARROW_TOP_HZ, WIDE_RATE_HZ);
  const limitToNarrowAgain = createLowPass(NARROW_TOP_HZ, WIDE_RATE_HZ);
  const wide = createBand(WIDE_RATE_HZ, 0);
  const narrow = createBand(NARROW_RATE_HZ, maxHopsAgo);
  const halfRate = new Float32Array(HOP_SAMPLES / 2);
  const wideHop = new Float32Array(HOP_SAMPLES / 2);
  const narrowHop = new Float32Array(HOP_SAMPLES / 4);
  const hopEnergies = new Array<number>(HOPS_PER_WINDOW).fill(0);

  return {
    narrow,
    wide,
    add(hop) {
      let energy = removeDc(hop, hop);
      if (!(energy < MAX_HOP_ENERGY)) {
        // The filter's memory is spoilt too.
        removeDc = createHighPass(DC_BELOW_HZ, SAMPLE_RATE_HZ);
        hop.fill(0);
        energy = 0;
      }
      limitToWide(hop, halfRate);
      hopEnergies.shift();
      hopEnergies.push(energy * cancelHum(halfRate));

      tilt(halfRate, wideHop);
      wide.append(wideHop);
      limitToNarrow(halfRate, halfRate);
      limitToNarrowAgain(halfRate, narrowHop);
      narrow.append(narrowHop);
    },
    power: () => hopEnergies.reduce((sum, energy) => sum + energy) / (HOPS_PER_WINDOW * HOP_SAMPLES),
  };
}
