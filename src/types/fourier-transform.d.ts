declare module 'fourier-transform' {
  /** The amplitude of each of the first `samples.length / 2` frequencies. The next call overwrites it. */
  export default function amplitudeSpectrum(samples: ArrayLike<number>): Float64Array;
}
