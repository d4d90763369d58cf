import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  drawing: { gap: GAP.md },
  canvas: { width: '100%', aspectRatio: 300 / 112 },
  steps: { flexDirection: 'row' },
  step: { flex: 1, paddingHorizontal: GAP.hair },
}));
