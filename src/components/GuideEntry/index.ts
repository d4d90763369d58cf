export * from './GuideEntry';
