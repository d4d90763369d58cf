export * from './EdgeStepper';
