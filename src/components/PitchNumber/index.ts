export * from './PitchNumber';
