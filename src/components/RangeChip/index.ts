export * from './RangeChip';
