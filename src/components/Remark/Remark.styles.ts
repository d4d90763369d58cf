import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  remark: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  boxed: {
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    borderRadius: CORNER.control,
    backgroundColor: colors.well,
  },
  words: { flexShrink: 1, gap: GAP.hair },
}));
