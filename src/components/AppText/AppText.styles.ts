import type { TextStyle } from 'react-native';
import { TEXT, type TextVariant, themedStyles } from '../../theme';

// `textWrapStyle` keeps a browser from stranding a word on the last line. React Native's types lack it.
export const RAGGED = { textWrapStyle: 'pretty' } as TextStyle;
export const CENTRED = { textAlign: 'center', textWrapStyle: 'balance' } as TextStyle;

export const useStyles = themedStyles(({ scaleOf }) => {
  const styles = {} as Record<TextVariant, TextStyle>;
  for (const variant of Object.keys(TEXT) as TextVariant[]) {
    const { fontFamily, textTransform, fontSize, lineHeight, letterSpacing = 0 } = TEXT[variant];
    const scale = scaleOf(variant);
    styles[variant] = {
      fontFamily,
      textTransform,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: letterSpacing * scale,
    };
  }
  return styles;
});
