export * from './GuideOpening';
