// Outside checks call these two, so their signatures are stable.
export { createPitchTracker } from './detector';
export { summarizeReading } from './summary';

export * from './audioFormat';
export * from './live';
export * from './notes';
export * from './range';
export * from './voicedCounter';
