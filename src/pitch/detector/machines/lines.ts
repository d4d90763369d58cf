import amplitudeSpectrum from 'fourier-transform';
import type { SpectralLine } from '../../../types';
import { HOP_MS } from '../../audioFormat';
import { levelOf } from '../decibels';
import { NARROW_RATE_HZ, narrowBandLoss } from '../frontEnd';

/** Every other sample of the narrow band, for 128 ms. That tells apart lines 16 Hz from each other. */
const SPECTRUM_SAMPLES = 256;
const BIN_HZ = NARROW_RATE_HZ / 2 / SPECTRUM_SAMPLES;
const HOPS_PER_SPECTRUM = 20;
/** Speech never stays on one pitch for this long. */
const LASTING_MS = 3000;
const KEPT_SPECTRA = LASTING_MS / HOP_MS / HOPS_PER_SPECTRUM;
/** A line is this many times stronger than the spectrum just beside the window's main lobe. */
const MIN_SHARPNESS = 5;
const LOBE_BINS = 3;
const MAX_LINES = 6;
/** Noise and beating change a line's power by up to this factor. Anything louder is another sound. */
export const LINE_SWELL = 4;

export const isSameLine = (one: SpectralLine, other: SpectralLine): boolean =>
  Math.abs(one.hz - other.hz) < BIN_HZ && one.power < LINE_SWELL * other.power && other.power < LINE_SWELL * one.power;

export const areSameLines = (lines: readonly SpectralLine[], others: readonly SpectralLine[]): boolean =>
  lines.length === others.length && lines.every((line) => others.some((other) => isSameLine(line, other)));

export const powerOf = (lines: readonly SpectralLine[]): number => lines.reduce((sum, { power }) => sum + power, 0);

/** As they were before the narrow band's filters, in dBFS. */
export const levelOfLines = (lines: readonly SpectralLine[]): number =>
  levelOf(lines.reduce((sum, { hz, power }) => sum + power * narrowBandLoss(hz), 0));

export type LastingSound = {
  /** Strongest first. */
  lines: SpectralLine[];
  /** Whether an earlier line can still be there, if only under a louder sound. */
  stillHolds(line: SpectralLine): boolean;
};

const HANN = Float64Array.from({ length: SPECTRUM_SAMPLES }, (_, i) => Math.sin((Math.PI * i) / SPECTRUM_SAMPLES) ** 2);

/**
 * Adds a spectrum to the history, which has each bin's amplitudes side by side, and returns what has lasted in each
 * bin. That is its second lowest amplitude, since the lowest may be a moment in which a voice cancelled a line.
 */
function addToHistory(history: Float64Array, spectrum: Float64Array, count: number): Float64Array {
  const kept = KEPT_SPECTRA;
  const lasting = spectrum.slice();
  for (let bin = 0, bins = spectrum.length, slot = count % kept; bin < bins; bin += 1) {
    history[bin * kept + slot] = spectrum[bin];
    let lowest = Infinity;
    let second = Infinity;
    for (let at = bin * kept, stop = at + kept; at < stop; at += 1) {
      const amplitude = history[at];
      if (amplitude >= second) continue;
      second = amplitude > lowest ? amplitude : lowest;
      if (amplitude < lowest) lowest = amplitude;
    }
    if (count > 0) lasting[bin] = second;
  }
  return lasting;
}

/** Under a Hann window, three bins give a sine's power, and its frequency, wherever it lies between them. */
const powerAround = (amplitudes: Float64Array, bin: number): number =>
  ((amplitudes[bin - 1] ** 2 + amplitudes[bin] ** 2 + amplitudes[bin + 1] ** 2) * 4) / 3;

function sharpPeaks(amplitudes: Float64Array): SpectralLine[] {
  const lines: SpectralLine[] = [];
  for (let bin = LOBE_BINS, stop = amplitudes.length - LOBE_BINS; bin < stop; bin += 1) {
    const below = amplitudes[bin - 1];
    const peak = amplitudes[bin];
    const above = amplitudes[bin + 1];
    if (peak <= below || peak < above) continue;
    if (peak < MIN_SHARPNESS * Math.min(amplitudes[bin - LOBE_BINS], amplitudes[bin + LOBE_BINS])) continue;
    const hz = (bin + (2 * (above - below)) / (below + 2 * peak + above)) * BIN_HZ;
    lines.push({ hz, power: powerAround(amplitudes, bin) });
  }
  return lines.sort((one, other) => other.power - one.power).slice(0, MAX_LINES);
}

/** Takes the narrow band hop by hop. Five times a second it returns what has lasted. */
export function createLineFinder(): (hop: Float32Array) => LastingSound | null {
  const windowed = new Float64Array(SPECTRUM_SAMPLES);
  const history = new Float64Array((KEPT_SPECTRA * SPECTRUM_SAMPLES) / 2).fill(Infinity);
  let spectra = 0;
  let hops = 0;

  return (hop) => {
    const [target, hann] = [windowed, HANN];
    let at = ((hops++ % HOPS_PER_SPECTRUM) * hop.length) / 2;
    if (at >= SPECTRUM_SAMPLES) return null;
    for (let i = 0, count = hop.length; i < count && at < SPECTRUM_SAMPLES; i += 2, at += 1)
      target[at] = hop[i] * hann[at];
    if (at < SPECTRUM_SAMPLES) return null;

    const amplitudes = addToHistory(history, amplitudeSpectrum(windowed), spectra++);
    return {
      lines: sharpPeaks(amplitudes),
      stillHolds: ({ hz, power }) => power < LINE_SWELL * powerAround(amplitudes, Math.round(hz / BIN_HZ)),
    };
  };
}
