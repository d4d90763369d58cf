import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.xl, paddingHorizontal: GAP.xl },
  badge: { padding: GAP.xl, borderRadius: CORNER.round, backgroundColor: colors.accentWash },
}));
