export * from './liveMonitor';
export * from './traceStrokes';
