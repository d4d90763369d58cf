export * from './labelPlaces';
export * from './pitchScale';
export * from './timeAxis';
export * from './tracePaths';
