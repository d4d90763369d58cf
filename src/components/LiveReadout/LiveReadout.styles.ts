import { GAP, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  speaker: { position: 'absolute', top: 0, bottom: 0, left: 0, right: SIZE.touch, zIndex: 1 },
  explain: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', zIndex: 1 },
  status: { marginTop: GAP.xs, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  statusText: { flexShrink: 1 },
}));
