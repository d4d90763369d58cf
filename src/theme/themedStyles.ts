import { StyleSheet } from 'react-native';
import { type Theme, useTheme } from './ThemeProvider';

/** Makes a hook for a style sheet that is built once per theme, however many components use it. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  const sheetFor = (theme: Theme): T => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
