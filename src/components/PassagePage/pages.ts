import { GAP } from '../../theme';
import { cueTopIn, type Viewport } from '../ScrollBody';

/** In points from the top of the scrolling content. The mark at the passage's end counts as its last line. */
export type Line = { top: number; bottom: number };

/** Where a page stands, and the line on it that the reader goes on with. */
export type Page = { viewport: Viewport; line: number };

export function linesOf(paragraph: { y: number; height: number }, lineHeight: number): Line[] {
  // A phone rounds its line height to whole pixels, so the paragraph's own is taken.
  const count = Math.round(paragraph.height / lineHeight);
  const topOf = (line: number): number => paragraph.y + (line * paragraph.height) / count;
  return Array.from({ length: count }, (_, line) => ({ top: topOf(line), bottom: topOf(line + 1) }));
}

/** Where the text in view ends: after the last whole line above the cue. */
export function foldOf(lines: readonly Line[], viewport: Viewport): number {
  const cueTop = cueTopIn(viewport);
  return lines.find(({ top, bottom }) => top < cueTop && bottom > cueTop)?.top ?? cueTop;
}

/** The first line under the fold comes second on the next page, so that whoever taps early can finish their line. */
export function pageAfter(lines: readonly Line[], foldY: number, height: number): Page {
  const line = lines.findIndex(({ bottom }) => bottom > foldY + 1);
  return { line, viewport: { top: (lines[line - 1]?.top ?? foldY - GAP.xxl) - GAP.xs, height } };
}
