import { GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  // One small line, whose thumb-sized target reaches into the gaps around it.
  line: { justifyContent: 'center', paddingVertical: GAP.sm, marginVertical: -GAP.md },
  action: { fontFamily: TEXT.control.fontFamily, textDecorationLine: 'underline' },
}));
