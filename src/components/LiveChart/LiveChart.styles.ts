import { GAP, SIZE, themedStyles } from '../../theme';
import { PLOT_BLEED } from '../PlotLayer';

export const useStyles = themedStyles(() => ({
  // The plot brings air of its own above and below.
  card: { flexGrow: 1, gap: 0, paddingTop: GAP.sm, paddingBottom: GAP.xs },
  chart: { flexGrow: 1, minHeight: SIZE.smallestPlot + 2 * PLOT_BLEED },
  // Above the plot, which the median's link reaches over.
  caption: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm, zIndex: 1 },
  span: { flexShrink: 1 },
}));
