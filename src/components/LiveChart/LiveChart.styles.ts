import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText }) => ({
  card: { flexGrow: 1, gap: GAP.xs },
  // In large text the screen scrolls anyway, and the labels need the height.
  chart: { flexGrow: 1, minHeight: largeText ? SIZE.chart : SIZE.smallestChart },
  caption: largeText ? {} : { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
