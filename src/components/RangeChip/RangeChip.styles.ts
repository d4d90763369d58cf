import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  // Legible even while it cannot be changed.
  target: { justifyContent: 'center', opacity: 1 },
  fixed: { backgroundColor: colors.page, borderColor: colors.page },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: SIZE.hairline,
    borderRadius: CORNER.round,
  },
}));
