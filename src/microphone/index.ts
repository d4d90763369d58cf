export { ANSWER_MS, inTime } from './deadline';
export { onBackground, onForeground, untilForeground } from './foreground';
export * from './permission';
export * from './pitchSource';
export { holdScreenAwake } from './screenAwake';
