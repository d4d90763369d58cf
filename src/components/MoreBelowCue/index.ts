export * from './MoreBelowCue';
