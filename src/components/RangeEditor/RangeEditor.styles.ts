import { CORNER, DIGIT_EM, GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, scaleOf }) => ({
  editor: { gap: GAP.lg, paddingHorizontal: GAP.page, paddingBottom: GAP.page },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  close: { alignItems: 'center', justifyContent: 'center' },
  presets: { gap: GAP.sm },
  presetRow: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  preset: {
    // Seven characters on one line. A preset that has no room for them moves to the next row.
    // It has to be the basis: Yoga ignores a `minWidth` when it works out how tall a wrapping row is.
    flexBasis: 7 * DIGIT_EM * TEXT.figure.fontSize * scaleOf('figure') + 2 * GAP.sm,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: SIZE.hairline,
    borderColor: colors.hairline,
  },
  chosen: { backgroundColor: colors.accentWash, borderColor: colors.accent },
}));
