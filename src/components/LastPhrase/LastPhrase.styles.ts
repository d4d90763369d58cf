import { DIGIT_EM, GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const [fontSize, lineHeight] = [TEXT.phrase.fontSize, TEXT.phrase.lineHeight].map((size) => size * scaleOf('phrase'));
  return {
    row: {
      height: lineHeight,
      // The font leaves room under its digits for descenders, which they do not have.
      marginBottom: -lineHeight / 4,
      marginLeft: 'auto',
      flexDirection: 'row',
      alignItems: 'baseline',
      gap: GAP.xs,
    },
    // Of one width, so that its name does not shift.
    figure: { width: Math.ceil(3 * DIGIT_EM * fontSize), textAlign: 'right' },
  };
});
