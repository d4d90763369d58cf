// Recordings are measured through these two, without the app, so their signatures are stable.
export { createPitchTracker } from './detector';
export { summarizeReading } from './reading';

export * from './audioFormat';
export * from './difference';
export * from './live';
export * from './notes';
export * from './range';
export { createVoicedCounter, splitReading, type SplitReading, summarizeFrames } from './reading';
