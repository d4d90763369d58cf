/** One cycle of a tone, as points joined by straight lines. The extra last point repeats the first. */
export type Waveform = Float32Array;

/** About one for each sample of a 60 Hz cycle. */
const POINTS = 128;
const MIN_LOW_HARMONICS_SHARE = 0.01;

/** Mean squares over one hop. */
type Fit = {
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
  let slopeEnergy = 1e-20; // An empty waveform has no slope to divide by.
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

/** Moves the part of the waveform that the hop covers toward the hop: all the way when `gain` is 1. */
export function learnWaveform(
  waveform: Waveform,
  phase: number,
  cycles: number,
  hop: Float32Array,
  gain: number,
): void {
  const points = POINTS;
  const samplesPerPoint = hop.length / (cycles * points);
  const lastPair = hop.length - 2;
  let point = Math.ceil(phase * points);
  for (let at = (point - phase * points) * samplesPerPoint; at < lastPair + 2; at += samplesPerPoint, point += 1) {
    if (point >= points) point -= points;
    const index = at < lastPair ? at | 0 : lastPair;
    const left = hop[index];
    waveform[point] += gain * (left + (hop[index + 1] - left) * (at - index) - waveform[point]);
  }
  waveform[points] = waveform[0];
}

export function waveformPower(waveform: Waveform): number {
  let energy = 0;
  for (let point = 0; point < POINTS; point++) energy += waveform[point] * waveform[point];
  return energy / POINTS;
}

function harmonicPower(waveform: Waveform, harmonic: number): number {
  let inPhase = 0;
  let quadrature = 0;
  for (let point = 0; point < POINTS; point++) {
    const radians = (2 * Math.PI * harmonic * point) / POINTS;
    inPhase += waveform[point] * Math.cos(radians);
    quadrature += waveform[point] * Math.sin(radians);
  }
  return (2 * (inPhase ** 2 + quadrature ** 2)) / POINTS ** 2;
}

/** False for a steady tone that merely fits the cycle, such as 150 or 240 Hz: hum has its first or second harmonic. */
export function hasLowHarmonics(waveform: Waveform): boolean {
  return harmonicPower(waveform, 1) + harmonicPower(waveform, 2) > MIN_LOW_HARMONICS_SHARE * waveformPower(waveform);
}
