import { SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.well },
  column: { flex: 1, width: '100%', maxWidth: SIZE.phoneWidth, overflow: 'hidden', backgroundColor: colors.page },
  screens: { flex: 1 },
}));
