import { type Colors, DAYLIGHT, LAMPLIGHT } from '../../src/theme/colors';

const channelsOf = (hex: string): number[] => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function luminance(hex: string): number {
  const [red, green, blue] = channelsOf(hex).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one: string, other: string): number {
  const [darker, lighter] = [luminance(one), luminance(other)].sort();
  return (lighter + 0.05) / (darker + 0.05);
}

// axe cannot judge text over a chart, or the marks themselves.
const PAIRS: [keyof Colors, (keyof Colors)[], number][] = [
  ['inkSoft', ['page', 'card', 'well', 'band'], 4.5],
  ['accent', ['page', 'card', 'accentWash', 'band'], 4.5],
  ['bandInk', ['card'], 4.5],
  ['onAccent', ['accent'], 4.5],
  ['bar', ['card', 'band'], 3],
  ['phrase', ['card', 'band'], 3],
  ['ink', ['accentWash'], 4.5],
  ['bandEdge', ['card'], 3],
  ['outline', ['page', 'card'], 3],
];

describe.each([
  ['light', DAYLIGHT],
  ['dark', LAMPLIGHT],
])('in the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %j has a contrast of at least %d', (front, grounds, least) => {
    for (const ground of grounds) expect(contrast(colors[front], colors[ground])).toBeGreaterThanOrEqual(least);
  });

  test('the band is green', () => {
    const [red, green, blue] = channelsOf(colors.band);
    expect(green).toBeGreaterThan(Math.max(red, blue));
  });

  test("a phrase's bar is fainter than the voice's line", () => {
    expect(contrast(colors.phrase, colors.card)).toBeLessThan(contrast(colors.accent, colors.card));
  });
});
