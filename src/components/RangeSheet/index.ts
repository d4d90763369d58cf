export * from './RangeSheet';
