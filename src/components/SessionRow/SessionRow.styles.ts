import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  opaque: { backgroundColor: colors.page },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    marginHorizontal: GAP.page,
    paddingVertical: GAP.md,
    borderTopWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  lines: { flex: 1, gap: GAP.hair },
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
