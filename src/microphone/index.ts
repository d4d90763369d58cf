export { onForeground, untilForeground } from './foreground';
export * from './permission';
export * from './pitchSource';
