import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, largeText }) => ({
  medianName: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingVertical: GAP.sm,
    borderBottomWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  nameAndValue: largeText
    ? { flex: 1 }
    : { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  date: { textAlign: 'center' },
}));
