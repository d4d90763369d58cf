export * from './PhraseBars';
