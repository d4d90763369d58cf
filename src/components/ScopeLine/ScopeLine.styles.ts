import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  // Fully legible even while its link is off. The arrow hangs in the margin, so that one line is enough at 360 points.
  line: { marginRight: -GAP.sm, flexDirection: 'row', alignItems: 'center', opacity: 1 },
  text: { flex: 1 },
  // Keeps its place without the arrow, so that the text does not reflow when a reading starts.
  arrow: { width: SIZE.iconSmall },
}));
