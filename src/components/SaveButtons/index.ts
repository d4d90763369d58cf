export * from './SaveButtons';
