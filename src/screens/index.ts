export * from './GuideScreen';
export * from './LiveScreen';
export * from './ProgressScreen';
export * from './ReadScreen';
export * from './ResultScreen';
export * from './SessionScreen';
