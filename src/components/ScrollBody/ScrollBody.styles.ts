import { GAP, themedStyles } from '../../theme';

export const BODY_PADDING = GAP.md;

export const useStyles = themedStyles(() => ({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: GAP.md, paddingHorizontal: GAP.page, paddingVertical: BODY_PADDING },
}));
