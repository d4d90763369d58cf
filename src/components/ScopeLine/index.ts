export * from './ScopeLine';
