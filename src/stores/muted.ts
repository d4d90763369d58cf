/** A microphone may open with a moment of zeros, and some gate a quiet room to zeros until someone speaks. */
const PATIENCE_MS = 3000;

/** Takes what a `PitchSource` tells with each chunk. */
export const seemsMuted = (elapsedMs: number, heardSound: boolean): boolean => !heardSound && elapsedMs >= PATIENCE_MS;
