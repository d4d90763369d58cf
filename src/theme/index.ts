export * from './colors';
export * from './pen';
export * from './sizes';
export { SYSTEM_ENLARGES_TEXT } from './systemTextScale';
export * from './textStyles';
export * from './themedStyles';
export * from './ThemeProvider';
