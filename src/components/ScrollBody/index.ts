export * from './ScrollBody';
