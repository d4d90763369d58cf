import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  remark: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  boxed: { gap: GAP.md, padding: GAP.md, borderRadius: CORNER.control, backgroundColor: colors.well },
  text: { flexShrink: 1 },
}));
