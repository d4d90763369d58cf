export * from './GuideLink';
