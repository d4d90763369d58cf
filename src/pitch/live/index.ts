export * from './fiveFrameMedian';
export * from './liveMonitor';
export * from './liveNumber';
export * from './traceStrokes';
export type { Phrase } from './phrases';
