import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  opaque: { backgroundColor: colors.page },
  row: {
    gap: GAP.hair,
    marginHorizontal: GAP.page,
    paddingVertical: GAP.md,
    borderTopWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },

  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  median: { flexDirection: 'row', alignItems: 'baseline', gap: GAP.xs },
  underRow: { width: 2 * SIZE.touch, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
}));
