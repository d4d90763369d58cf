import { DIGIT_EM, GAP, TEXT, type TextVariant, themedStyles } from '../../theme';

export const useStyles = themedStyles(({ scaleOf }) => {
  const roomFor = (characters: number, variant: TextVariant): number =>
    Math.ceil(characters * DIGIT_EM * TEXT[variant].fontSize * scaleOf(variant));
  const lineHeight = TEXT.hero.lineHeight * scaleOf('hero');
  return {
    row: {
      height: lineHeight,
      // The font leaves room under its digits for descenders, which they do not have.
      marginTop: lineHeight / 12,
      marginBottom: -lineHeight / 7,
      flexDirection: 'row',
      justifyContent: 'center',
      alignItems: 'baseline',
      gap: GAP.md,
    },
    numberBox: { width: roomFor(3, 'hero') + roomFor(2.5, 'heroAside'), textAlign: 'right' },
    noteBox: { width: roomFor(3.5, 'heroAside') },
    // On phones, nested text with a smaller line height would clip the whole line.
    unit: { lineHeight },
  };
});
