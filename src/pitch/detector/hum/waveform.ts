/** One mains cycle of hum, as points joined by straight lines. The extra last point repeats the first. */
export type Waveform = Float32Array;

const POINTS = 84;
const OVERTONE_DIVISORS = [3, 4, 5, 7];
const MAX_OVERTONE_MISMATCH = 0.02;

/** Mean squares over one hop. */
export type Fit = {
  inputPower: number;
  residualPower: number;
  /** Of the waveform's slope per cycle: the steeper it is, the better its phase can be measured. */
  slopePower: number;
  /** The least-squares estimate of how far the sound is ahead of the waveform. */
  phaseErrorCycles: number;
};

export function createWaveform(): Waveform {
  return new Float32Array(POINTS + 1);
}

/** Writes what is left of the hop once `cycles` of the waveform, from `phase` on, are taken out of it. */
export function subtractWaveform(
  waveform: Waveform,
  phase: number,
  cycles: number,
  hop: Float32Array,
  residual: Float32Array,
): Fit {
  const points = POINTS;
  const count = hop.length;
  const step = (cycles * points) / count;
  let position = phase * points;
  let inputEnergy = 0;
  let residualEnergy = 0;
  let slopeEnergy = 1e-20;
  let residualAlongSlope = 0;
  for (let i = 0; i < count; i += 1, position += step) {
    if (position >= points) position -= points;
    const point = position | 0;
    const left = waveform[point];
    const slope = waveform[point + 1] - left;
    const sample = hop[i];
    const rest = sample - left - slope * (position - point);
    residual[i] = rest;
    inputEnergy += sample * sample;
    residualEnergy += rest * rest;
    slopeEnergy += slope * slope;
    residualAlongSlope += rest * slope;
  }
  return {
    inputPower: inputEnergy / count,
    residualPower: residualEnergy / count,
    slopePower: (slopeEnergy * points * points) / count,
    phaseErrorCycles: residualAlongSlope / slopeEnergy / points,
  };
}

/** Moves the part of the waveform that the hop covers toward the sound: all the way when `gain` is 1. */
export function learnWaveform(
  waveform: Waveform,
  phase: number,
  cycles: number,
  residual: Float32Array,
  gain: number,
): void {
  const points = POINTS;
  const samplesPerPoint = residual.length / (cycles * points);
  const first = Math.ceil(phase * points);
  const last = residual.length - 1;
  for (
    let point = first, at = (first - phase * points) * samplesPerPoint;
    at < last;
    point += 1, at += samplesPerPoint
  ) {
    const index = at | 0;
    const left = residual[index];
    waveform[point < points ? point : point - points] += gain * (left + (residual[index + 1] - left) * (at - index));
  }
  waveform[points] = waveform[0];
}

/** True when the waveform repeats three or more times a cycle: a steady 150 or 240 Hz tone, which is not hum. */
export function isOvertone(waveform: Waveform): boolean {
  const residual = new Float32Array(POINTS);
  return OVERTONE_DIVISORS.some((divisor) => {
    const fit = subtractWaveform(waveform, 1 / divisor, 1, waveform.subarray(0, POINTS), residual);
    return fit.residualPower < MAX_OVERTONE_MISMATCH * fit.inputPower;
  });
}
