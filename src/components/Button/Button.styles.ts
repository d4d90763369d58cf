import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.control,
    borderWidth: SIZE.rim,
  },
  solid: { backgroundColor: colors.accent, borderColor: colors.accent },
  // Without its rim, the pale fill looks disabled.
  soft: { backgroundColor: colors.accentWash, borderColor: colors.accent },
  outlined: { borderWidth: SIZE.hairline, borderColor: colors.outline },
  label: { flexShrink: 1, textAlign: 'center' },
}));
