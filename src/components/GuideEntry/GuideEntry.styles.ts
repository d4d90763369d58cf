import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  entry: { gap: GAP.md, marginBottom: GAP.lg },
  point: { flexDirection: 'row', gap: GAP.sm },
  pointText: { flex: 1 },
}));
