import { DIGIT_EM, GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => ({
  // Over the axis's three-digit labels.
  unit: { marginLeft: DIGIT_EM * TEXT.chartFigure.fontSize * scaleOf('chartFigure'), marginBottom: -GAP.sm },
  chart: { height: SIZE.chart },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -GAP.sm, paddingLeft: GAP.xl },
  oneDate: { justifyContent: 'center' },
}));
