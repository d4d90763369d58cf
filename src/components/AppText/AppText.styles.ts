import type { TextStyle } from 'react-native';
import { SYSTEM_ENLARGES_TEXT, TEXT, type TextVariant, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const styles = {} as Record<TextVariant, TextStyle>;
  for (const variant of Object.keys(TEXT) as TextVariant[]) {
    const { maxScale, fontSize, lineHeight, ...face } = TEXT[variant];
    const scale = SYSTEM_ENLARGES_TEXT ? 1 : scaleOf(variant);
    styles[variant] = { ...face, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  }
  return styles;
});
