export * from './GuideScreen';
