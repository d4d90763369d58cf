import { OPACITY, SIZE, themedStyles } from '../../theme';

export const useStyles = themedStyles(() => ({
  target: { minWidth: SIZE.touch, minHeight: SIZE.touch },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
}));
