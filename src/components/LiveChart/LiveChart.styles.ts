import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  card: { flexGrow: 1, gap: 0, paddingBottom: GAP.xs },
  chart: { flexGrow: 1, minHeight: SIZE.smallestChart },
  key: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.lg,
    paddingVertical: GAP.sm,
  },
}));
