import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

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
  words: { flex: 1, gap: GAP.hair },
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GAP.sm,
    rowGap: GAP.hair,
  },
  caveat: {
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.control,
    backgroundColor: colors.well,
  },
  underRow: { width: 2 * SIZE.touch, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.well },
}));
