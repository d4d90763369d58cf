import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: GAP.lg, rowGap: GAP.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
}));
