export * from './ReadingChart';
