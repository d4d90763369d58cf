import { CORNER, GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors }) => ({
  counters: { width: SIZE.meters, flexDirection: 'row', justifyContent: 'space-between' },
  urgent: {
    fontFamily: TEXT.control.fontFamily,
    marginLeft: -GAP.xs,
    paddingHorizontal: GAP.xs,
    borderRadius: CORNER.tag,
    backgroundColor: colors.accent,
  },
}));
