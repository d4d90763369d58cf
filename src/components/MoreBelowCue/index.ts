export * from './CueTarget';
export * from './MoreBelowCue';
