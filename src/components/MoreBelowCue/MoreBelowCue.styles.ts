import { GAP, OPACITY, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  paper: {
    position: 'absolute',
    left: 0,
    right: 0,
    // Text would show through a fraction of a pixel at the body's edge.
    bottom: -SIZE.hairline,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  fading: { boxShadow: `0 ${-GAP.xs}px ${GAP.sm}px ${GAP.hair}px ${colors.page}` },
  label: { height: SIZE.cue, flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
  pressed: { opacity: OPACITY.pressed },
  // The paper hides the focus ring.
  focused: { textDecorationLine: 'underline' },
  target: { position: 'absolute', left: 0, right: 0, zIndex: 2 },
}));
