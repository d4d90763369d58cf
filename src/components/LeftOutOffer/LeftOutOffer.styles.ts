import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, largeText }) => ({
  offer: {
    flexDirection: largeText ? 'column' : 'row',
    alignItems: largeText ? 'flex-start' : 'center',
    gap: GAP.sm,
    paddingVertical: GAP.sm,
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.control,
    backgroundColor: colors.well,
  },
  fact: largeText ? {} : { flex: 1 },
  action: { borderColor: colors.outline },
}));
