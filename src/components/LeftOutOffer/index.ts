export * from './LeftOutOffer';
