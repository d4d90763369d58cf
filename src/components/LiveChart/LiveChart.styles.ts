import { GAP, SIZE, themedStyles } from '../../theme';
import { PLOT_BLEED } from '../PlotLayer';

export const useStyles = themedStyles(() => ({
  // The plot brings air of its own above and below.
  card: { flexGrow: 1, gap: 0, paddingTop: GAP.sm, paddingBottom: GAP.xs, marginBottom: -GAP.xs },
  chart: { flexGrow: 1, minHeight: SIZE.smallestPlot + 2 * PLOT_BLEED },
  caption: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP.sm },
  span: { flexShrink: 1 },
}));
