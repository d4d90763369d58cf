export * from './ReadingMeters';
