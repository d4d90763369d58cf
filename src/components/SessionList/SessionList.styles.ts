import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  header: { gap: GAP.page, paddingHorizontal: GAP.page, paddingTop: GAP.lg, paddingBottom: GAP.sm },
  // Ends where the rows' medians do, before their arrows.
  columns: { flexDirection: 'row', justifyContent: 'space-between', paddingRight: SIZE.iconSmall + GAP.sm },
}));
