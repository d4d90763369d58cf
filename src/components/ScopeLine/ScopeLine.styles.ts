import { SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  // Fully legible even while its link is off.
  line: { flexDirection: 'row', alignItems: 'center', opacity: 1 },
  text: { flex: 1 },
  // Keeps its place without the arrow, so that the text does not reflow when a reading starts.
  arrow: { width: SIZE.iconSmall },
}));
