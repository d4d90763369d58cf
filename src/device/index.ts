export * from './fonts';
export * from './haptics';
export * from './leaving';
export * from './linkKeys';
export * from './presses';
export * from './screenReader';
export * from './untouchable';
