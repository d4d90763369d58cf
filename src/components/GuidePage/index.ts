export * from './GuidePage';
