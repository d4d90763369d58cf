import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  chart: { height: SIZE.chart },
  dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -GAP.sm, paddingLeft: GAP.xl },
  oneDate: { justifyContent: 'center' },
}));
