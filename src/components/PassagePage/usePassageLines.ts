import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';
import { SIZE, TEXT, useTheme } from '../../theme';
import { type Line, linesOf } from './pages';
import { PARAGRAPH_GAP } from './PassagePage.styles';

type OnLayout = (event: LayoutChangeEvent) => void;

type PassageLines = {
  lines: Line[];
  /** Where the text begins and ends in the scrolling content. */
  start: number;
  end: number;
  onPageLayout: OnLayout;
  onTextLayout: OnLayout;
  onParagraphLayout(index: number): OnLayout;
};

/** A browser reports a hidden tab as empty. */
const whenShown =
  (note: (layout: LayoutRectangle) => void): OnLayout =>
  ({ nativeEvent: { layout } }) =>
    void (layout.height > 0 && note(layout));

/** A browser reports a change of size but not a move, so the text is placed from the end of the page that holds it. */
export function usePassageLines(): PassageLines {
  const lineHeight = TEXT.passage.lineHeight * useTheme().scaleOf('passage');
  const [end, setEnd] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const [paragraphHeights, setParagraphHeights] = useState<Record<number, number>>({});

  const start = end - textHeight;
  const lines: Line[] = [];
  for (const height of Object.values(paragraphHeights)) {
    const y = lines.length > 0 ? lines[lines.length - 1].bottom + PARAGRAPH_GAP : start;
    lines.push(...linesOf({ y, height }, lineHeight));
  }
  lines.push({ top: end - SIZE.cue, bottom: end });

  return {
    lines,
    start,
    end,
    onPageLayout: whenShown(({ y, height }) => setEnd(y + height)),
    onTextLayout: whenShown(({ height }) => setTextHeight(height)),
    onParagraphLayout: (index) =>
      whenShown(({ height }) => setParagraphHeights((others) => ({ ...others, [index]: height }))),
  };
}
