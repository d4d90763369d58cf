export * from './LiveScreen';
