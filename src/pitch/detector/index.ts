export { createPitchTracker } from './tracker';
