import { GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => ({
  row: {
    minHeight:
      TEXT.chartWord.lineHeight * scaleOf('chartWord') + TEXT.meter.lineHeight * scaleOf('meter') + SIZE.dotTrack,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.lg,
  },
  button: { flexGrow: 1 },
}));
