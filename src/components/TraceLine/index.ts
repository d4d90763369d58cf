export * from './TraceLine';
