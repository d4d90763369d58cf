/** Filters the first `count` samples in place, carrying on from the previous call. */
export type Filter = (samples: Float32Array, count: number) => void;

/** A second-order Butterworth filter, by the bilinear transform, in transposed direct form II. */
export function createFilter(kind: 'lowPass' | 'highPass', cornerHz: number, rateHz: number): Filter {
  const warped = Math.tan((Math.PI * cornerHz) / rateHz);
  const scale = 1 / (1 + Math.SQRT2 * warped + warped ** 2);
  const outerGain = kind === 'lowPass' ? scale * warped ** 2 : scale;
  const middleGain = kind === 'lowPass' ? 2 * outerGain : -2 * outerGain;
  const firstFeedback = 2 * (warped ** 2 - 1) * scale;
  const secondFeedback = (1 - Math.SQRT2 * warped + warped ** 2) * scale;
  let savedFirst = 0;
  let savedSecond = 0;

  return (samples, count) => {
    // Hermes keeps locals in registers, but looks a captured variable up at each use.
    const b0 = outerGain;
    const b1 = middleGain;
    const a1 = firstFeedback;
    const a2 = secondFeedback;
    let first = savedFirst;
    let second = savedSecond;
    for (let i = 0; i < count; i++) {
      const input = samples[i];
      const output = b0 * input + first;
      first = b1 * input - a1 * output + second;
      second = b0 * input - a2 * output;
      samples[i] = output;
    }
    savedFirst = first;
    savedSecond = second;
  };
}
