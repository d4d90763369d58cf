export * from './ListenButton';
