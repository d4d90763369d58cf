import { HOP_SAMPLES, HOPS_PER_WINDOW, SAMPLE_RATE_HZ } from '../audioFormat';
import { createBand, type Band } from './band';
import { createFilter, createHalver } from './filters';

const WIDE_RATE_HZ = SAMPLE_RATE_HZ / 2;
export const NARROW_RATE_HZ = WIDE_RATE_HZ / 2;
/** Between a vowel's first two resonances, and about an octave wide. */
const WIDE_CENTRE_HZ = 1400;
const WIDE_Q = 1.25;
/** Just above the highest pitch. */
export const NARROW_TOP_HZ = 620;
/** A sharper corner would ring, and blur one period into the next. */
const NARROW_Q = 0.65;

export type FrontEnd = {
  /** The lowest harmonics, which change least from one period to the next. Cheap enough to search at every lag. */
  narrow: Band;
  /** The harmonics above those. A voice repeats here as well; a machine's one resonance does not. */
  wide: Band;
  add(hop: Float32Array): void;
  /** The mean square of what lies above both bands in the newest window. */
  hissPower(): number;
};

/** How many times weaker the narrow band's filters leave the power at this frequency. */
export const narrowBandLoss = (hz: number): number => (1 + Math.min(1, hz / NARROW_TOP_HZ) ** 2) ** 2;

/** `clean` may change each hop of the narrow band. */
export function createFrontEnd(maxHopsAgo: number, clean: (hop: Float32Array) => void): FrontEnd {
  const halve = createHalver();
  const limitToWide = createFilter('bandPass', WIDE_CENTRE_HZ, WIDE_Q, WIDE_RATE_HZ);
  const limitToNarrow = createFilter('lowPass', NARROW_TOP_HZ, NARROW_Q, WIDE_RATE_HZ);
  const limitToNarrowAgain = createFilter('lowPass', NARROW_TOP_HZ, NARROW_Q, NARROW_RATE_HZ);
  const wide = createBand(WIDE_RATE_HZ, 0);
  const narrow = createBand(NARROW_RATE_HZ, maxHopsAgo);
  const halfRate = new Float32Array(HOP_SAMPLES / 2);
  const wideHop = new Float32Array(halfRate.length);
  const narrowHop = new Float32Array(halfRate.length / 2);
  const hissPowers = new Array<number>(HOPS_PER_WINDOW).fill(0);

  return {
    narrow,
    wide,
    add(hop) {
      hissPowers.shift();
      hissPowers.push(halve(hop, halfRate));
      limitToWide(halfRate, wideHop);
      wide.append(wideHop);
      limitToNarrow(halfRate, narrowHop);
      limitToNarrowAgain(narrowHop, narrowHop);
      clean(narrowHop);
      narrow.append(narrowHop);
    },
    hissPower: () => hissPowers.reduce((sum, power) => sum + power) / HOPS_PER_WINDOW,
  };
}
