import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    marginTop: GAP.xs,
    paddingVertical: GAP.md,
    paddingHorizontal: GAP.lg,
    borderRadius: CORNER.control,
    backgroundColor: colors.ink,
  },
  text: { flexShrink: 1 },
}));
