// Recordings are measured through these two, without the app, so their signatures are stable.
export { createPitchTracker } from './detector';
export { summarizeReading } from './summary';

export * from './audioFormat';
export * from './live';
export * from './notes';
export * from './range';
export { leftOutMuch } from './summary';
export * from './voicedCounter';
