import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, largeText }) => ({
  pair: { flexDirection: largeText ? 'column' : 'row', gap: GAP.sm },
  side: largeText ? {} : { flex: 1, justifyContent: 'space-between' },
  unmeasured: { backgroundColor: colors.page, borderStyle: 'dashed', borderColor: colors.outline },
  drawing: { width: '100%', aspectRatio: 130 / 64 },
  item: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  itemText: { flexShrink: 1 },
}));
