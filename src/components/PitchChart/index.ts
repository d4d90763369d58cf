export * from './PitchChart';
