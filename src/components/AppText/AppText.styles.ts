import type { TextStyle } from 'react-native';
import { TEXT, type TextVariant, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const styles = {} as Record<TextVariant, TextStyle>;
  for (const variant of Object.keys(TEXT) as TextVariant[]) {
    const { maxScale, fontSize, lineHeight, letterSpacing = 0, ...face } = TEXT[variant];
    const scale = scaleOf(variant);
    styles[variant] = {
      ...face,
      fontSize: fontSize * scale,
      lineHeight: lineHeight * scale,
      letterSpacing: letterSpacing * scale,
    };
  }
  return styles;
});
