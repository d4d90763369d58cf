import { GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => ({
  card: { gap: 0, paddingTop: 0 },
  name: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, alignSelf: 'flex-start' },
  nameText: { flexShrink: 1 },
  // The times hang under the plot.
  chart: { height: SIZE.chart, marginBottom: TEXT.chartFigure.lineHeight * scaleOf('chartFigure') + GAP.sm },
}));
