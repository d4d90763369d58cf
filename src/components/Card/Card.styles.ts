import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: GAP.sm,
    padding: GAP.md,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: SIZE.hairline,
    borderRadius: CORNER.card,
  },
}));
