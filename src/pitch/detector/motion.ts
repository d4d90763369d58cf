/** A tenth of a second: half a cycle of a vibrato, and a whole one of a trill or of a pair of ring tones. */
const MEMORY_FRAMES = 10;
/** With fewer, noise often lines up into a glide. */
const MIN_FRAMES = 7;
/** Interpolation alone sways an exact tone by a cent or two. */
const MIN_MOVED_CENTS = 3;
/** Even a singer's steadiest note comes back this close in few of its frames. */
const REPEAT_CENTS = 0.3;

/**
 * Takes an unbroken pitch frame by frame, and says whether it is moving. Noise makes any pitch jitter, but only a
 * voice strays further from its mean than the jitter from frame to frame explains.
 */
export function createMotionWatch(): (cents: number) => boolean {
  let frames = 0;
  let mean = 0;
  let variance = 0;
  let jitter = 0;
  let lastCents = 0;
  let lastStep = 0;

  return (cents) => {
    const weight = 1 / Math.min(++frames, MEMORY_FRAMES);
    const strayed = cents - mean;
    const step = cents - lastCents;
    mean += weight * strayed;
    variance = (1 - weight) * (variance + weight * strayed * strayed);
    if (frames > 2) jitter += ((step - lastStep) ** 2 - jitter) / Math.min(frames - 2, MEMORY_FRAMES);
    lastCents = cents;
    lastStep = step;
    return frames >= MIN_FRAMES && variance > MIN_MOVED_CENTS ** 2 + jitter;
  };
}

/** Takes pitches frame by frame, and says whether each is the very same as a recent one. A voice's seldom is. */
export function createRepeatWatch(): (cents: number) => boolean {
  const recent = new Array<number>(MEMORY_FRAMES).fill(0);
  let frames = 0;

  return (cents) => {
    const repeats = recent.some((other) => other - cents < REPEAT_CENTS && cents - other < REPEAT_CENTS);
    recent[frames++ % MEMORY_FRAMES] = cents;
    return repeats;
  };
}
