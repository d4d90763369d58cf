import { DIGIT_EM, GAP, TEXT, themedStyles } from '../../theme';

/** Three characters, and a little over so that rounding cannot wrap them. */
const roomFor = (fontSize: number): number => Math.ceil(3 * DIGIT_EM * fontSize) + GAP.hair;

export const useStyles = themedStyles(() => ({
  row: {
    height: TEXT.hero.lineHeight,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'baseline',
    gap: GAP.lg,
  },
  blank: { height: TEXT.hero.lineHeight, textAlign: 'center' },
  number: { width: roomFor(TEXT.hero.fontSize) + roomFor(TEXT.heroAside.fontSize), textAlign: 'right' },
  // On phones, nested text with a smaller line height would clip the whole line.
  unit: { lineHeight: TEXT.hero.lineHeight },
  note: { width: roomFor(TEXT.heroAside.fontSize) },
}));
