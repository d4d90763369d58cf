import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, largeText }) => ({
  finding: { paddingBottom: GAP.sm, borderBottomWidth: SIZE.hairline, borderColor: colors.hairline },
  line: {
    flexDirection: largeText ? 'column' : 'row',
    flexWrap: largeText ? 'nowrap' : 'wrap',
    alignItems: largeText ? 'stretch' : 'baseline',
    justifyContent: 'space-between',
    paddingTop: GAP.sm,
    // The target reaches down over the gloss.
    paddingBottom: GAP.lg,
    marginBottom: -GAP.lg,
    zIndex: 1,
  },
  name: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  nameText: { flexShrink: 1 },
}));
