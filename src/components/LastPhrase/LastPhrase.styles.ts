import { DIGIT_EM, GAP, TEXT, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const lineHeight = TEXT.phrase.lineHeight * scaleOf('phrase');
  // The room for descenders hangs below the row, which puts the digits on the words' baseline.
  const hang = lineHeight / 5;
  return {
    row: { height: lineHeight - hang, marginLeft: 'auto', flexDirection: 'row', alignItems: 'flex-end', gap: GAP.xs },
    figure: {
      // Of one width, so that its name does not shift.
      width: Math.ceil(3 * DIGIT_EM * TEXT.phrase.fontSize * scaleOf('phrase')),
      height: lineHeight,
      marginBottom: -hang,
      textAlign: 'right',
    },
  };
});
