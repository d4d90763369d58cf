export * from './microphone';
export * from './navigation';
export * from './pitch';
export * from './records';
