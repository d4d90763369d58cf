// Both filters come from the bilinear transform, and carry their state from one call to the next. They copy what their
// loops use into locals, because Hermes keeps those in registers but looks a captured variable up at each use.

/** Falls by 6 dB an octave below the corner. Returns the sum of the squares that it wrote. */
export type HighPass = (input: Float32Array, output: Float32Array) => number;

/** A second-order Butterworth filter. Given an output half as long as the input, it halves the rate. */
export type LowPass = (input: Float32Array, output: Float32Array) => void;

export function createHighPass(cornerHz: number, rateHz: number): HighPass {
  const warped = Math.tan((Math.PI * cornerHz) / rateHz);
  const gain = 1 / (1 + warped);
  const feedback = (1 - warped) / (1 + warped);
  let savedInput: number | null = null;
  let savedOutput = 0;

  return (input, output) => {
    const b = gain;
    const a = feedback;
    // Starting from the first sample keeps a DC offset from arriving as a step.
    let last = savedInput ?? input[0];
    let filtered = savedOutput;
    let energy = 0;
    for (let i = 0, count = input.length; i < count; i += 1) {
      const sample = input[i];
      filtered = b * (sample - last) + a * filtered;
      last = sample;
      output[i] = filtered;
      energy += filtered * filtered;
    }
    savedInput = last;
    savedOutput = filtered;
    return energy;
  };
}

export function createLowPass(cornerHz: number, rateHz: number): LowPass {
  const warped = Math.tan((Math.PI * cornerHz) / rateHz);
  const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const gain = scale * warped ** 2;
  const firstFeedback = 2 * (warped ** 2 - 1) * scale;
  const secondFeedback = (1 - Math.SQRT2 * warped + warped ** 2) * scale;
  let savedFirst = 0;
  let savedSecond = 0;

  return (input, output) => {
    const b = gain;
    const a1 = firstFeedback;
    const a2 = secondFeedback;
    const step = output.length / input.length;
    let first = savedFirst;
    let second = savedSecond;
    for (let i = 0, count = input.length; i < count; i += 1) {
      const scaled = b * input[i];
      const filtered = scaled + first;
      first = 2 * scaled - a1 * filtered + second;
      second = scaled - a2 * filtered;
      output[(i * step) | 0] = filtered;
    }
    savedFirst = first;
    savedSecond = second;
  };
}
