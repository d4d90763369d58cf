export * from './labelPlaces';
export * from './pitchScale';
export * from './tracePaths';
