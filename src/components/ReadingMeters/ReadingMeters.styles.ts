import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  meters: { flexDirection: 'row', paddingHorizontal: GAP.xs },
  counter: { flex: 1 },
}));
