import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  medianName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.xs },
  picture: { gap: GAP.xs, marginTop: -GAP.xs, paddingVertical: GAP.sm },
  findings: { marginTop: -GAP.sm },
  details: {
    flexDirection: largeText ? 'column' : 'row',
    justifyContent: 'space-between',
    gap: GAP.sm,
    marginBottom: -GAP.xs,
  },
}));
