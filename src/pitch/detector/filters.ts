// Each filter carries its state from one call to the next. It copies what its loop uses into locals, because Hermes
// keeps those in registers but looks a captured variable up at each use.

/** Writes its input at half the rate and without DC, or silence for a broken input. Returns the power of the hiss left out. */
export type Halver = (input: Float32Array, output: Float32Array) => number;

/** Given an output half as long as the input, it halves the rate. */
export type Filter = (input: Float32Array, output: Float32Array) => void;

/** Puts the DC filter's corner near 20 Hz, which takes under half a decibel off 60 Hz. */
const DC_FEEDBACK = 0.985;
/** No microphone delivers this much at once, whatever its gain. NaN and Infinity fail the same comparison. */
const MAX_ENERGY = 1e6;

/** Weights four samples 1, 3, 3, 1, so that what folds into the pitch's range is 60 dB down. */
export function createHalver(): Halver {
  let saved: { first: number; second: number; lastMean: number; filtered: number } | null = null;

  return (input, output) => {
    const feedback = DC_FEEDBACK;
    // Starting from the first sample keeps a DC offset from arriving as a step.
    saved ??= { first: input[0], second: input[0], lastMean: input[0], filtered: 0 };
    let { first, second, lastMean, filtered } = saved;
    let energy = 0;
    let hissEnergy = 0;
    for (let i = 0, at = 0, count = output.length; i < count; i += 1, at += 2) {
      const third = input[at];
      const fourth = input[at + 1];
      const mean = (first + fourth + 3 * (second + third)) * 0.125;
      const step = fourth - third;
      hissEnergy += step * step;
      output[i] = filtered = mean - lastMean + feedback * filtered;
      energy += filtered * filtered;
      first = third;
      second = fourth;
      lastMean = mean;
    }
    if (energy + hissEnergy < MAX_ENERGY) {
      saved = { first, second, lastMean, filtered };
      return hissEnergy / (4 * output.length);
    }
    // The filter's memory is spoilt too.
    saved = null;
    output.fill(0);
    return 0;
  };
}

/** A second-order filter, from the bilinear transform. A higher `q` gives a sharper corner or a narrower band. */
export function createFilter(kind: 'lowPass' | 'bandPass', cornerHz: number, q: number, rateHz: number): Filter {
  const warped = Math.tan((Math.PI * cornerHz) / rateHz);
  const scale = 1 / (1 + warped / q + warped ** 2);
  const [gain, firstTap, secondTap] = kind === 'lowPass' ? [scale * warped ** 2, 2, 1] : [(scale * warped) / q, 0, -1];
  const firstFeedback = 2 * (warped ** 2 - 1) * scale;
  const secondFeedback = (1 - warped / q + warped ** 2) * scale;
  let savedFirst = 0;
  let savedSecond = 0;

  return (input, output) => {
    const b0 = gain;
    const b1 = gain * firstTap;
    const b2 = gain * secondTap;
    const a1 = firstFeedback;
    const a2 = secondFeedback;
    const shift = input.length / output.length - 1;
    let first = savedFirst;
    let second = savedSecond;
    for (let i = 0, count = input.length; i < count; i += 1) {
      const sample = input[i];
      const filtered = b0 * sample + first;
      first = b1 * sample - a1 * filtered + second;
      second = b2 * sample - a2 * filtered;
      output[i >> shift] = filtered;
    }
    savedFirst = first;
    savedSecond = second;
  };
}
