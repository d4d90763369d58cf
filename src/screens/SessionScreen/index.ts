export * from './SessionScreen';
