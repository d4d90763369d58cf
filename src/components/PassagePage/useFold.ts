import { useRef, useState } from 'react';

/** A line or two that were just read stay in view when the text moves on, so that the reader keeps their place. */
const SHARE_OF_LINES_KEPT = 0.2;

/** In points. `top` and `end` count from the top of the scrolling content, and a paragraph's `y` from the text's. */
type Layout = {
  top: number;
  viewHeight: number;
  end: number;
  textHeight: number;
  paragraphs: { y: number; height: number }[];
};

type Fold = {
  /** From the last whole line down to the foot of the view; null once the end is in view. */
  coverHeight: number | null;
  note(change: Partial<Layout>): void;
  noteParagraph(index: number, place: Layout['paragraphs'][0]): void;
  /** The offset that shows the next lines. */
  nextTop(): number;
};

/** Finds where the whole lines in view end, given that a cue needs `cueHeight` under them. */
export function useFold(lineHeight: number, cueHeight: number): Fold {
  const layout = useRef<Layout>({ top: 0, viewHeight: 0, end: 0, textHeight: 0, paragraphs: [] });
  const [coverHeight, setCoverHeight] = useState<number | null>(null);

  function lineTops(): number[] {
    const { end, textHeight, paragraphs } = layout.current;
    return paragraphs.flatMap(({ y, height }) => {
      // A phone rounds its line height to whole pixels, so the paragraph's own is taken.
      const count = Math.round(height / lineHeight);
      return Array.from({ length: count }, (_, line) => end - textHeight + y + (line * height) / count);
    });
  }

  function foldY(): number {
    const cueY = layout.current.top + layout.current.viewHeight - cueHeight;
    return lineTops().find((y) => y < cueY && y + lineHeight > cueY) ?? cueY;
  }

  function note(change: Partial<Layout>): void {
    const { top, viewHeight, end } = Object.assign(layout.current, change);
    // A hidden tab has no height in a browser. Offsets come rounded, hence the one point.
    if (viewHeight > 0) setCoverHeight(top + viewHeight < end - 1 ? top + viewHeight - foldY() : null);
  }

  return {
    coverHeight,
    note,
    noteParagraph(index, place) {
      layout.current.paragraphs[index] = place;
      note({});
    },
    nextTop() {
      const fold = foldY();
      const inView = lineTops().filter((y) => y > layout.current.top + 1 && y < fold);
      return inView[inView.length - Math.ceil(inView.length * SHARE_OF_LINES_KEPT)] ?? fold;
    },
  };
}
