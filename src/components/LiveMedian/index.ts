export * from './LiveMedian';
