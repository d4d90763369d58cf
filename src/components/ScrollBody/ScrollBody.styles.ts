import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  content: { flexGrow: 1, gap: GAP.lg, paddingHorizontal: GAP.page, paddingVertical: GAP.lg },
}));
