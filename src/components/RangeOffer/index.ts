export * from './RangeOffer';
