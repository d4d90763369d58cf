import { CORNER, DIGIT_EM, GAP, SIZE, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ colors, scaleOf }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.xl,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
    borderWidth: SIZE.hairline,
    borderColor: colors.outline,
  },
  // Seven characters, so that the buttons stay under the thumb between 95 and 100.
  value: { width: 7 * DIGIT_EM * TEXT.figureLarge.fontSize * scaleOf('figureLarge'), alignItems: 'center' },
}));
