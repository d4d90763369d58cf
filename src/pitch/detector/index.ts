export { isSameLine, LINE_SWELL } from './machines/lines';
export { createPitchTracker } from './tracker';
