export * from './ReadingControls';
