export * from './pitch';
