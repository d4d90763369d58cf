export * from './LastPhrase';
