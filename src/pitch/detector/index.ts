export { createPitchTracker, type PitchTracker } from './tracker';
