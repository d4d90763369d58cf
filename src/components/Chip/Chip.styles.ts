import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  chip: {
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
