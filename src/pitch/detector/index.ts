export { createReadingJudge } from './background/readingJudge';
export { MIN_VOICED_FRAMES } from './limits';
export { createPitchTracker } from './tracker';
