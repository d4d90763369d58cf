import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  date: { marginVertical: -GAP.xs },
  medianName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.xs },
  picture: { marginTop: -GAP.xs },
  findings: { marginTop: -GAP.xs },
  details: {
    flexDirection: largeText ? 'column' : 'row',
    justifyContent: 'space-between',
    gap: GAP.sm,
    marginVertical: -GAP.sm,
  },
}));
