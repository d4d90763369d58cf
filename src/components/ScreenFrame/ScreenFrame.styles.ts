import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingHorizontal: GAP.page,
    paddingVertical: GAP.xs,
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
  footer: {
    gap: GAP.md,
    paddingHorizontal: GAP.page,
    paddingVertical: GAP.md,
    borderTopWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
}));
