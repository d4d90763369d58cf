export { isCutByFloor, isFaintVoice } from './faintVoice';
export { createPitchTracker, type PitchTracker } from './tracker';
