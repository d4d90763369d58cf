import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  header: { gap: GAP.page, paddingHorizontal: GAP.page, paddingTop: GAP.lg, paddingBottom: GAP.sm },
}));
