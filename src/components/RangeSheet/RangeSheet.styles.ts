import { CORNER, GAP, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: { backgroundColor: colors.card, borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet },
  handle: {
    width: GAP.xxl,
    height: GAP.xs,
    alignSelf: 'center',
    marginVertical: GAP.sm,
    borderRadius: CORNER.round,
    backgroundColor: colors.outline,
  },
}));
