export { splitReading, type SplitReading } from './readingJudge';
export * from './summary';
export * from './voicedCounter';
