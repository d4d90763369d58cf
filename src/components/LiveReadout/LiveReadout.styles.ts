import { GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ largeText, scaleOf }) => ({
  speaker: { position: 'absolute', inset: 0, zIndex: 1 },
  status: {
    // Room for the longest status, so that the trace below stays still.
    minHeight: TEXT.status.lineHeight * scaleOf('status') * (largeText ? 2 : 1),
    marginTop: GAP.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
  },
  statusText: { flexShrink: 1 },
}));
