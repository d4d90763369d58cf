export * from './format';
export * from './framing';
export * from './guide';
export * from './guideExample';
export * from './messages';
export * from './passage';
export * from './screens';
