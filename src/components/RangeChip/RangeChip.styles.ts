import { themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  // Legible even while it cannot be changed.
  target: { justifyContent: 'center', opacity: 1 },
  fixed: { backgroundColor: colors.page, borderColor: colors.page },
}));
