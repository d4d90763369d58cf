import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: GAP.page,
    paddingVertical: GAP.hair,
    borderBottomWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  titleRow: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
  },
  back: { justifyContent: 'center', paddingLeft: GAP.sm, marginLeft: -GAP.md },
  title: { flexGrow: 1 },
  // It wraps in itself, and never onto a row of its own.
  dateline: { flex: 1, marginLeft: GAP.md, textAlign: 'right' },
  footer: {
    gap: GAP.sm,
    paddingHorizontal: GAP.page,
    paddingVertical: GAP.sm,
    borderTopWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
}));
