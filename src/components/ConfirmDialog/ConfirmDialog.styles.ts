import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GAP.page, backgroundColor: colors.scrim },
  dialog: { width: '100%', maxWidth: SIZE.dialogWidth, maxHeight: '85%', gap: GAP.page, padding: GAP.page },
  content: { gap: GAP.md },
}));
