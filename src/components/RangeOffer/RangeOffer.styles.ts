import { GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  // One small line, whose thumb-sized target reaches into the gaps around it.
  line: { justifyContent: 'center', marginVertical: largeText ? 0 : -GAP.md },
  action: { fontFamily: TEXT.control.fontFamily, textDecorationLine: 'underline' },
}));
