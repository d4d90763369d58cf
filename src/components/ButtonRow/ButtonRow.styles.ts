import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  cell: largeText ? { flexGrow: 1 } : { flex: 1 },
}));
