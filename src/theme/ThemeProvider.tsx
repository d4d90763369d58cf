import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { type Colors, DAYLIGHT, LAMPLIGHT } from './colors';
import { useSystemTextScale } from './systemTextScale';
import { TEXT, type TextVariant } from './textStyles';

const LARGE_TEXT_SCALE = 1.3;
const SHORT_SCREEN_BELOW = 660;

export type Theme = {
  dark: boolean;
  colors: Colors;
  /** Rows become columns, and fixed parts give way to the content. */
  largeText: boolean;
  /** How much the system's text size, or a short screen, resizes a variant. */
  scaleOf(variant: TextVariant): number;
};

function buildTheme(dark: boolean, textScale: number, short: boolean): Theme {
  const largeText = textScale > LARGE_TEXT_SCALE;
  return {
    dark,
    colors: dark ? LAMPLIGHT : DAYLIGHT,
    largeText,
    scaleOf(variant) {
      const { maxScale = Infinity, shortScreenScale } = TEXT[variant];
      return short && !largeText && shortScreenScale ? shortScreenScale : Math.min(textScale, maxScale);
    },
  };
}

const CurrentTheme = createContext(buildTheme(false, 1, false));

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const dark = useColorScheme() === 'dark';
  const textScale = useSystemTextScale();
  const short = useWindowDimensions().height < SHORT_SCREEN_BELOW;
  const theme = useMemo(() => buildTheme(dark, textScale, short), [dark, textScale, short]);
  return <CurrentTheme value={theme}>{children}</CurrentTheme>;
}

export function useTheme(): Theme {
  return useContext(CurrentTheme);
}
