import { CORNER, GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  editor: { gap: GAP.lg, paddingHorizontal: GAP.page, paddingBottom: GAP.page },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
  presets: { gap: GAP.sm },
  preset: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.round,
    borderWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.accent },
}));
