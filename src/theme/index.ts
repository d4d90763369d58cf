export * from './colors';
export * from './pen';
export * from './sizes';
export * from './textStyles';
export * from './themedStyles';
export * from './ThemeProvider';
