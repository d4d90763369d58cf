export * from './fiveFrameMedian';
export * from './liveMonitor';
export { createLiveNumber } from './liveNumber';
export * from './outline';
export type { Phrase } from './phrases';
export * from './traceStrokes';
export * from './wholeTrace';
