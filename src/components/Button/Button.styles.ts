import { CORNER, GAP, OPACITY, SIZE, themedStyles } from '../../theme';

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
    borderWidth: SIZE.hairline,
  },
  solid: { backgroundColor: colors.accent, borderColor: colors.accent },
  soft: { backgroundColor: colors.accentWash, borderColor: colors.accentWash },
  outlined: { borderColor: colors.outline },
  busy: { opacity: OPACITY.disabled },
  label: { flexShrink: 1, textAlign: 'center' },
}));
