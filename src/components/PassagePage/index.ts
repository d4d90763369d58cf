export * from './PassagePage';
