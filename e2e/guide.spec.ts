import type { Locator } from '@playwright/test';
import { GUIDE_PARTS, GUIDE_SECTIONS } from '../src/content/guide';
import { voice } from '../test/support/signals';
import { expect, openTab, press, readToResult, screen, tap, test, text, title } from './support/app';

const SECTION_OF_FIGURE = {
  'Median pitch': 'Median',
  'P10–P90': 'P10–P90',
  'Intonation spread': 'Spread in semitones',
  'Time in range': 'Time in range',
  'Pitch over time': GUIDE_SECTIONS.overTime.title,
  'Range used': 'Time in range',
  'Voiced time': 'Voiced and unvoiced',
  Duration: 'Voiced and unvoiced',
  'Measures pitch only': 'What the app does not do',
};

const isCutAtTop = (heading: Locator) =>
  heading.evaluate((element) => {
    const edge = element.closest('[tabindex="0"]')!.getBoundingClientRect().top;
    const { top, bottom } = element.getBoundingClientRect();
    return top < edge - 1 && bottom > edge + 1;
  });

test('every figure on Live and Result leads to its section, and the result is intact on return', async ({
  openApp,
}) => {
  const page = await openApp({ sound: voice(160, 30) });
  await tap(page, 'Start');
  await press(page.getByRole('link', { name: /^About this pitch/ }));
  await expect(title(page, GUIDE_SECTIONS.live.title)).toBeInViewport();
  await tap(page, 'Back');

  await readToResult(page);
  // Without the cue for more below, which goes when a link is scrolled into view.
  const body = screen(page).getByTestId('body');
  const result = await body.innerText();
  for (const [figure, section] of Object.entries(SECTION_OF_FIGURE)) {
    await press(page.getByRole('link', { name: new RegExp(`^${figure}`) }));
    await expect(title(page, section)).toBeInViewport();
    await expect(title(page, section)).toBeFocused();
    await tap(page, 'Back');
    expect(await body.innerText()).toBe(result);
  }
});

test('the scope line on every tab leads to what the app does not do', async ({ openApp }) => {
  const page = await openApp();
  for (const tab of ['Live', 'Read', 'Progress', 'Guide']) {
    await openTab(page, tab);
    await press(page.getByRole('link', { name: /^Measures pitch only/ }));
    await expect(title(page, 'What the app does not do')).toBeInViewport();
    if (tab !== 'Guide') await tap(page, 'Back');
  }
});

test("the Guide's contents lead to every section, its tab back to the top, and its six numbers have drawings", async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Guide');
  await expect(page.getByRole('img', { name: /^Example voice\. .*\d/ })).toHaveCount(6);
  await expect(text(page, /NaN|undefined/)).toHaveCount(0);
  const contents = GUIDE_PARTS.flatMap(({ heading, topics }) => [
    heading,
    ...topics.map((topic) => GUIDE_SECTIONS[topic].short),
  ]);
  await expect(page.getByTestId('guide-contents').locator('h3, [role=link]')).toHaveText(contents);
  const strips = page.getByRole('img', { name: /A pause and a/ }).getByTestId('shaded');
  const [strip, name] = await Promise.all([strips.boundingBox(), text(page, 'pause').boundingBox()]);
  expect(name!.y).toBeGreaterThanOrEqual(strip!.y + strip!.height);

  for (const section of Object.values(GUIDE_SECTIONS)) {
    await press(page.getByTestId('guide-contents').getByRole('link', { name: section.short, exact: true }));
    await expect(title(page, section.title)).toBeInViewport();
    for (const { heading } of GUIDE_PARTS) expect(await isCutAtTop(title(page, heading).last())).toBe(false);
  }

  await openTab(page, 'Guide');
  await expect(text(page, /^Pitch is how high or low/)).toBeInViewport();
});

test("the gate's reason strands no word, and the large number has digits of one width and an open zero", async ({
  openApp,
}) => {
  const page = await openApp({ permission: 'prompt', sound: voice(200, 30) });
  const lineWidths = await text(page, /nothing is recorded$/).evaluate((reason) => {
    const range = document.createRange();
    range.selectNodeContents(reason);
    return [...range.getClientRects()].map(({ width }) => width);
  });
  expect(lineWidths.at(-1)).toBeGreaterThan(lineWidths[0] / 2);

  await tap(page, 'Allow');
  const { widths, inkInZero } = await text(page, '200 Hz').evaluate((number) => {
    const pen = new OffscreenCanvas(200, 200).getContext('2d')!;
    pen.font = getComputedStyle(number).font;
    pen.fillText('0', 0, 150);
    const zero = pen.measureText('0');
    return {
      widths: new Set([...'0123456789'].map((digit) => pen.measureText(digit).width)).size,
      inkInZero: pen.getImageData(zero.width / 2, 150 - zero.actualBoundingBoxAscent / 2, 1, 1).data[3],
    };
  });
  expect([widths, inkInZero]).toEqual([1, 0]);
});

test('the app stays phone-shaped in a wide window', async ({ openApp }) => {
  const page = await openApp({ width: 1400, height: 800 });
  expect(await screen(page).boundingBox()).toMatchObject({ x: 460, width: 480 });
});
