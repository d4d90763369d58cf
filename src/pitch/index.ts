// Outside checks call these two, so their signatures are stable.
export { createPitchTracker } from './detector';
export { summarizeReading } from './summary';

export * from './audioFormat';
export * from './axis';
export { wasFaintThroughout } from './faintWatch';
export * from './liveMonitor';
export * from './notes';
export * from './range';
export * from './traceGeometry';
export * from './traceStrokes';
