import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, DAYLIGHT, LAMPLIGHT } from './colors';
import { useSystemTextScale } from './systemTextScale';
import { TEXT, type TextVariant } from './textStyles';

const LARGE_TEXT_SCALE = 1.3;
/** Display figures have their full size on a screen this tall. */
const FULL_HEIGHT = 840;
/** They shrink in steps, so that dragging a window's edge seldom rebuilds the styles. */
const HEIGHT_STEPS = 20;

export type Theme = {
  dark: boolean;
  colors: Colors;
  /** Rows become columns, and fixed parts give way to the content. */
  largeText: boolean;
  /** How much the system's text size, or a short screen, resizes a variant. */
  scaleOf(variant: TextVariant): number;
};

function buildTheme(dark: boolean, textScale: number, heightScale: number): Theme {
  const largeText = textScale > LARGE_TEXT_SCALE;
  return {
    dark,
    colors: dark ? LAMPLIGHT : DAYLIGHT,
    largeText,
    scaleOf(variant) {
      const { maxScale = Infinity, minScale } = TEXT[variant];
      return Math.min(maxScale, minScale ? Math.max(minScale, heightScale) : textScale);
    },
  };
}

const CurrentTheme = createContext(buildTheme(false, 1, 1));

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  const textScale = useSystemTextScale();
  const heightScale = Math.floor((useWindowDimensions().height / FULL_HEIGHT) * HEIGHT_STEPS) / HEIGHT_STEPS;
  const theme = useMemo(() => buildTheme(dark, textScale, heightScale), [dark, textScale, heightScale]);
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}
