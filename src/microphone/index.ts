export { ANSWER_MS, inTime } from './deadline';
export { onForeground, untilForeground } from './foreground';
export * from './permission';
export * from './pitchSource';
export { holdScreenAwake } from './screenAwake';
