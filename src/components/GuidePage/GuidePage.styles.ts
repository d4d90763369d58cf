import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  page: { gap: GAP.lg, paddingHorizontal: GAP.page, paddingVertical: GAP.lg },
  part: { marginTop: GAP.lg, marginBottom: -GAP.sm },
}));
