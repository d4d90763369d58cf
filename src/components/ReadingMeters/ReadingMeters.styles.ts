import { SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  counters: { width: SIZE.meters, flexDirection: 'row', justifyContent: 'space-between' },
}));
