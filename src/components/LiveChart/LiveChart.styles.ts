import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  card: { flexGrow: 1, gap: GAP.xs },
  chart: { flexGrow: 1, minHeight: SIZE.smallestChart },
  caption: largeText ? {} : { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
