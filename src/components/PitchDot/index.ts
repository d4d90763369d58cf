export * from './PitchDot';
