// Outside checks call these two, so their signatures are stable.
export { createPitchTracker } from './detector';
export { summarizeReading } from './summary';

export * from './audioFormat';
export { wasFaintThroughout } from './faintWatch';
export * from './live';
export * from './notes';
export * from './range';
