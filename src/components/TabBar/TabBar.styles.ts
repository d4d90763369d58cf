import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: SIZE.hairline, borderColor: colors.hairline },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: GAP.hair, paddingVertical: GAP.sm },
  pill: { paddingVertical: GAP.hair, paddingHorizontal: GAP.lg, borderRadius: CORNER.round },
  selectedPill: { backgroundColor: colors.accentWash },
}));
