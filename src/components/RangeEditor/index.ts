export * from './RangeEditor';
