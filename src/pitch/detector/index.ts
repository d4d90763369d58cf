export { withoutBackground } from './hindsight';
export { createPitchTracker, type PitchTracker } from './tracker';
