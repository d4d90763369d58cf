export * from './ScrollingTrace';
