import * as fc from 'fast-check';
import { foldOf, type Line, linesOf, pageAfter } from '../../src/components/PassagePage/pages';
import { SIZE } from '../../src/theme';

const GAP = 12;

/** Paragraphs of so many lines each, and the mark at their end. */
function passage(lineCounts: number[], lineHeight = 32, start = 40): Line[] {
  const lines: Line[] = [];
  let y = start;
  for (const count of lineCounts) {
    lines.push(...linesOf({ y, height: count * lineHeight }, lineHeight));
    y += count * lineHeight + GAP;
  }
  return [...lines, { top: y, bottom: y + SIZE.cue, endsParagraph: false }];
}

describe('a passage of 7, 8 and 8 lines', () => {
  const lines = passage([7, 8, 8]);
  const linesShown = (top: number, height: number) =>
    lines.filter(({ bottom }) => bottom <= foldOf(lines, { top, height }, 0)).length;

  test('ends its page with a paragraph, unless that leaves much of the page blank', () => {
    expect([400, 500, 580].map((height) => linesShown(0, height))).toEqual([7, 13, 15]);
  });

  test('shows every whole line to a reader who scrolls by hand', () => {
    expect(linesShown(6, 400)).toBe(10);
  });
});

test('on any screen, page after page goes on with the first unseen line, second from the top', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 3, maxLength: 3 }),
    fc.integer({ min: 28, max: 45 }),
    fc.integer({ min: 180, max: 700 }),
    (lineCounts, lineHeight, height) => {
      const lines = passage(lineCounts, lineHeight);
      for (let top = 0, lastLine = 0; top + height < lines.at(-1)!.bottom - 1;) {
        const foldY = foldOf(lines, { top, height }, top);
        expect(lines.filter((line) => line.top < foldY && line.bottom > foldY)).toEqual([]);
        const { line, viewport } = pageAfter(lines, foldY, height);
        expect(line).toBe(lines.filter(({ bottom }) => bottom <= foldY).length);
        expect(line).toBeGreaterThan(lastLine);
        expect(lines.findIndex((shown) => shown.top >= viewport.top)).toBe(line - 1);
        [top, lastLine] = [viewport.top, line];
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
