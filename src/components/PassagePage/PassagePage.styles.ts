import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1 },
  block: { gap: GAP.md },
  // As tall as the cue, so that it stays wholly behind that until it takes its place.
  end: { height: SIZE.cue, flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  rule: { flex: 1, height: SIZE.hairline, backgroundColor: colors.outline },
}));
