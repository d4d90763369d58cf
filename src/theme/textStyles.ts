// One import per weight, so that only these five files are bundled.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';

export const FONT_FILES = {
  sans: DMSans_400Regular,
  sansStrong: DMSans_600SemiBold,
  figures: JetBrainsMono_400Regular,
  book: Newsreader_400Regular,
  bookStrong: Newsreader_500Medium,
};

/** The width of every character in the `figures` font. The digits of `book` share one width too, a little less. */
export const DIGIT_EM = 0.6;

export type TextToken = {
  fontFamily: keyof typeof FONT_FILES;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** How far the system's text size may enlarge it. Set where text is large already, labels a picture, or never scrolls away. */
  maxScale?: number;
  /** Set on display figures, which shrink with the screen's height, this far at most, whatever the system's text size. */
  minScale?: number;
};

const EYEBROW: TextToken = {
  fontFamily: 'sansStrong',
  fontSize: 11,
  lineHeight: 16,
  letterSpacing: 1.2,
  textTransform: 'uppercase',
};

const TOKENS = {
  // The `figures` font dots its zero, which at this size reads as an 8.
  hero: { fontFamily: 'book', fontSize: 88, lineHeight: 92, maxScale: 1, minScale: 0.65 },
  heroAside: { fontFamily: 'book', fontSize: 30, lineHeight: 36, maxScale: 1, minScale: 0.9 },
  phrase: { fontFamily: 'bookStrong', fontSize: 32, lineHeight: 34, maxScale: 1, minScale: 0.9 },
  finding: { fontFamily: 'bookStrong', fontSize: 19, lineHeight: 24 },
  figureLarge: { fontFamily: 'figures', fontSize: 20, lineHeight: 26, maxScale: 1.5 },
  meter: { fontFamily: 'figures', fontSize: 18, lineHeight: 24, maxScale: 1.25 },
  figure: { fontFamily: 'figures', fontSize: 15, lineHeight: 22 },
  figureSmall: { fontFamily: 'figures', fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: 'figures', fontSize: 13, lineHeight: 18, maxScale: 1.4 },
  screenTitle: { fontFamily: 'bookStrong', fontSize: 30, lineHeight: 38, letterSpacing: -0.4, maxScale: 1.3 },
  heading: { fontFamily: 'bookStrong', fontSize: 23, lineHeight: 29, letterSpacing: -0.2, maxScale: 1.6 },
  passage: { fontFamily: 'book', fontSize: 22, lineHeight: 32, maxScale: 1.4 },
  lead: { fontFamily: 'book', fontSize: 19, lineHeight: 27 },
  dateline: { fontFamily: 'book', fontSize: 16, lineHeight: 18, maxScale: 1.2 },
  status: { fontFamily: 'sans', fontSize: 18, lineHeight: 26, maxScale: 1.4 },
  quietStatus: { fontFamily: 'sans', fontSize: 15, lineHeight: 20, maxScale: 1.5 },
  offer: { fontFamily: 'sans', fontSize: 13, lineHeight: 18, maxScale: 1.5 },
  instruction: { fontFamily: 'sans', fontSize: 13, lineHeight: 16, maxScale: 1.25 },
  prose: { fontFamily: 'sans', fontSize: 16, lineHeight: 24 },
  problem: { fontFamily: 'sans', fontSize: 15, lineHeight: 21, maxScale: 1.8 },
  control: { fontFamily: 'sansStrong', fontSize: 16, lineHeight: 22 },
  toast: { fontFamily: 'sans', fontSize: 15, lineHeight: 21, maxScale: 1.3 },
  note: { fontFamily: 'sans', fontSize: 13, lineHeight: 18 },
  eyebrow: EYEBROW,
  pageMark: { ...EYEBROW, maxScale: 1.25 },
  tab: { fontFamily: 'sansStrong', fontSize: 12, lineHeight: 16, maxScale: 1.4 },
  chartFigure: { fontFamily: 'figures', fontSize: 11, lineHeight: 14, maxScale: 1.4 },
  chartWord: { fontFamily: 'sans', fontSize: 12, lineHeight: 14, maxScale: 1.4 },
} satisfies Record<string, TextToken>;

export type TextVariant = keyof typeof TOKENS;

export const TEXT: Record<TextVariant, TextToken> = TOKENS;
