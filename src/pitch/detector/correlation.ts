import type { BandWindow } from './band';
import { HIGHEST_HZ } from './limits';

const { abs, acos, atan, cos, floor, max, min, sin, sqrt } = Math;

/** Short enough that a moving pitch still matches itself; one period is used where that is longer. */
export const MIN_SPAN_SEC = 0.01;
/** Keeps silence from dividing by zero. */
const TINY = 1e-20;

const LAGS_PER_PASS = 4;
/** Half of the narrow band's window: 50 Hz. */
const LAST_LAG = 80;

/** What interpolation alone can take off a perfect peak. Heights that differ by less are equally good. */
export const MIN_MISMATCH = 0.003;

/** Below this a peak can neither be voiced nor count as a rival. */
const MIN_PEAK_HEIGHT = 0.4;
/** A pitch that matches this well can lose only to the octave below, so the search goes straight there. */
const DECISIVE_HEIGHT = 0.97;

export type Peak = { periodSec: number; height: number };

/** What a correlation would be without the noise that makes up this share of the sound's power. */
export const withoutNoise = (height: number, noiseShare: number): number => min(1, height / (1 - noiseShare));

/** Indexed by lag, and overwritten by each search, so that no frame allocates a buffer. */
const correlations = new Float64Array(2 * (LAST_LAG + LAGS_PER_PASS));

/**
 * Stores the normalised cross-correlation (Talkin, "A robust algorithm for pitch tracking", 1995) at `firstLag` and the
 * next three lags. For two stretches x and y, one lag apart, it is Σxy / √(Σx² Σy²): 1 when they have the same shape.
 * As the lag grows the two stretches step apart in turn, so each pair stays centred on the same moment.
 *
 * This loop is most of the detector's cost. Reading an array is slow on Hermes, so one pass serves four lags.
 */
function correlate(window: BandWindow, firstLag: number, shiftSec: number): void {
  const byLag = correlations;
  const { samples, energyBefore, start, length, rateHz } = window;
  const nextLag = firstLag + LAGS_PER_PASS;
  const span = min(max(MIN_SPAN_SEC * rateHz, nextLag), length - nextLag);
  const room = length - span - firstLag;
  // The pair is moved off the window's centre only as far as it fits.
  const early = start + max(1, min(room - 2, (room >> 1) + shiftSec * rateHz));
  const late = early + firstLag;

  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  let xBefore = samples[early - 1];
  let y = samples[late];
  let yNext = samples[late + 1];
  for (let i = early, stop = early + span, reach = firstLag + 2; i < stop; i += 1) {
    const x = samples[i];
    const yAfterNext = samples[i + reach];
    sum0 += x * y;
    sum1 += x * yNext;
    sum2 += xBefore * yNext;
    sum3 += xBefore * yAfterNext;
    xBefore = x;
    y = yNext;
    yNext = yAfterNext;
  }

  const xEnergy = energyBefore[early + span] - energyBefore[early];
  const xBeforeEnergy = energyBefore[early + span - 1] - energyBefore[early - 1];
  const yNextEnergy = energyBefore[late + span + 1] - energyBefore[late + 1];
  byLag[firstLag] = sum0 / sqrt(xEnergy * (energyBefore[late + span] - energyBefore[late]) + TINY);
  byLag[firstLag + 1] = sum1 / sqrt(xEnergy * yNextEnergy + TINY);
  byLag[firstLag + 2] = sum2 / sqrt(xBeforeEnergy * yNextEnergy + TINY);
  byLag[firstLag + 3] = sum3 / sqrt(xBeforeEnergy * (energyBefore[late + span + 2] - energyBefore[late + 2]) + TINY);
}

/**
 * Places a peak between samples by fitting h·cos(ω(lag − top)) through it and its neighbours. A band-limited
 * correlation has that shape, so this stays exact at a few samples per period, where a parabola does not.
 */
function interpolatePeak(lag: number, rateHz: number): Peak {
  const before = correlations[lag - 1];
  const middle = correlations[lag];
  const after = correlations[lag + 1];
  const cosine = (before + after) / (2 * middle);
  if (middle <= 0 || middle < before || middle < after || abs(cosine) >= 1) {
    return { periodSec: lag / rateHz, height: min(1, middle) };
  }
  const radiansPerLag = acos(cosine);
  const phase = atan((after - before) / (2 * middle * sin(radiansPerLag)));
  return { periodSec: (lag + phase / radiansPerLag) / rateHz, height: min(1, middle / cos(phase)) };
}

/** The peaks of the narrow band's correlation, shortest period first. */
export function findPeaks(narrow: BandWindow): Peak[] {
  const peaks: Peak[] = [];
  const byLag = correlations;
  // A repeating sound stops matching itself within each period. The slow swell after a thump never does.
  let hasDipped = false;
  for (let lag = 0; lag < LAST_LAG; lag += 1) {
    if (lag % LAGS_PER_PASS === 0) correlate(narrow, lag + 1, 0);
    const value = lag > 0 ? byLag[lag] : 1;
    if (value <= MIN_PEAK_HEIGHT) hasDipped = true;
    else if (hasDipped && value > byLag[lag - 1] && value >= byLag[lag + 1]) {
      const peak = interpolatePeak(lag, narrow.rateHz);
      peaks.push(peak);
      if (peak.height < DECISIVE_HEIGHT || peak.periodSec < 1 / HIGHEST_HZ) continue;
      if (2 * lag < LAST_LAG) peaks.push(peakNear(narrow, 2 * peak.periodSec, 0));
      break;
    }
  }
  return peaks;
}

/** The correlation's peak within a sample of this period. Where it has none, its value at the better lag. */
export function peakNear(window: BandWindow, periodSec: number, shiftSec: number): Peak {
  const below = floor(periodSec * window.rateHz);
  correlate(window, below - 1, shiftSec);
  return interpolatePeak(correlations[below] > correlations[below + 1] ? below : below + 1, window.rateHz);
}
