import { GAP, SIZE, themedStyles } from '../../theme';

export const PARAGRAPH_GAP = GAP.md;

export const useStyles = themedStyles(({ colors }) => ({
  block: { gap: PARAGRAPH_GAP },
  // As tall as the cue, so that it stays wholly behind that until it takes its place.
  end: { height: SIZE.cue, flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  rule: { flex: 1, height: SIZE.hairline, backgroundColor: colors.outline },
  // From edge to edge behind a line, with its arrow in the margin.
  bookmark: {
    position: 'absolute',
    left: -GAP.page,
    right: -GAP.page,
    justifyContent: 'center',
    paddingLeft: GAP.hair,
    backgroundColor: colors.accentWash,
  },
}));
