export * from './GuideContents';
