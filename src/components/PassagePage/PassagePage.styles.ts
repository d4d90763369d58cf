import { GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1 },
  cue: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    paddingVertical: GAP.xs,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
