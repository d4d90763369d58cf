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
  return [...lines, { top: y, bottom: y + SIZE.cue }];
}

test('on any screen, each page is full, and the next goes on with the first unseen line, second from the top', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 3, maxLength: 3 }),
    fc.integer({ min: 28, max: 45 }),
    fc.integer({ min: 180, max: 700 }),
    (lineCounts, lineHeight, height) => {
      const lines = passage(lineCounts, lineHeight);
      for (let top = 0, lastLine = 0; top + height < lines.at(-1)!.bottom - 1;) {
        const foldY = foldOf(lines, { top, height });
        expect(lines.filter((line) => line.top < foldY && line.bottom > foldY)).toEqual([]);
        expect(top + height - SIZE.cue - foldY).toBeLessThan(lineHeight);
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
