export const SAMPLE_RATE_HZ = 16000;
export const WINDOW_MS = 40;
export const HOP_MS = 10;
export const FRAMES_PER_SECOND = 1000 / HOP_MS;
export const HOP_SAMPLES = SAMPLE_RATE_HZ / FRAMES_PER_SECOND;
export const HOPS_PER_WINDOW = WINDOW_MS / HOP_MS;
/** What the microphones are asked to deliver at a time: 40 ms. */
export const CHUNK_SAMPLES = 640;
