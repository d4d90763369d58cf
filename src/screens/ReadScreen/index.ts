export * from './ReadScreen';
