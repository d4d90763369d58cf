export * from './SessionList';
