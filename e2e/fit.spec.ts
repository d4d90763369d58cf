import type { Locator, Page } from '@playwright/test';
import { sentences } from '../test/support/spokenSounds';
import { button, expect, openTab, tap, test, text, title } from './support/app';
import { SCREENS, setInsets } from './support/browser';
import { startAndHear } from './support/fastForward';

const { smallest, ...USUAL_SCREENS } = SCREENS;

/** Where the body in front stops showing its content: at the cue for more below, or else at its foot. */
async function foldY(page: Page): Promise<number> {
  const cue = page.getByRole('main').getByTestId('fold');
  if (await cue.isVisible()) return (await cue.boundingBox())!.y;
  return bottomOf(page.getByRole('main').getByTestId('body'));
}

async function bottomOf(element: Locator): Promise<number> {
  const { y, height } = (await element.boundingBox())!;
  return y + height;
}

const plotOf = (page: Page) => page.getByRole('img', { name: /^Pitch over/ }).getByTestId('plot');

/** The controls that reach into an element, or come so near that a tap on it could slip onto them. */
const controlsOver = (element: Locator) =>
  element.evaluate((plot) => {
    const slip = 16;
    const { top, bottom } = plot.getBoundingClientRect();
    return [...plot.closest('[role=main]')!.querySelectorAll('[role=button], [role=link]')]
      .filter(
        (control) =>
          control.getBoundingClientRect().bottom > top - slip && control.getBoundingClientRect().top < bottom + slip,
      )
      .map(({ ariaLabel }) => ariaLabel);
  });

/** The height between the ends of the trace's axis, as far as it is in view. */
async function plotInView(page: Page): Promise<number> {
  const plot = plotOf(page);
  return Math.min(await bottomOf(plot), await foldY(page)) - (await plot.boundingBox())!.y;
}

async function onEachScreen(page: Page, check: (name: string, height: number) => Promise<void>): Promise<void> {
  for (const [name, { width, height, insets }] of Object.entries(USUAL_SCREENS)) {
    await setInsets(page, insets);
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(400);
    await check(name, height);
  }
}

test("on first run, the plot has 30% of the screen and no control, and a cut-off Result's findings are in view", async ({
  openApp,
}) => {
  const page = await openApp({ sound: sentences(100, 10), loop: true });
  await startAndHear(page, sentences(100, 4));
  await expect(page.getByTestId('last-phrase')).toHaveText(/\d/);
  await onEachScreen(page, async (name, height) => {
    expect(await plotInView(page), name).toBeGreaterThanOrEqual(0.3 * height);
    expect((await text(page, /^Measures pitch only/).boundingBox())!.height, name).toBeLessThan(20);
    expect(await controlsOver(plotOf(page)), name).toEqual([]);
  });

  await openTab(page, 'Read');
  await startAndHear(page, sentences(100, 5));
  await openTab(page, 'Live');
  await expect(title(page, 'Result')).toBeFocused();
  await expect(page.locator('body > [aria-live]')).toHaveText(/^Median pitch, \d+ Hz, .* cut off/);
  await onEachScreen(page, async (name) => {
    await expect(text(page, 'Median pitch'), name).toBeInViewport({ ratio: 1 });
    expect(await bottomOf(text(page, /^How often your pitch/)), name).toBeLessThanOrEqual(await foldY(page));
  });

  await tap(page, 'More below');
  await expect(button(page, 'More below')).toBeHidden();
  await expect(text(page, 'Range used')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Save');
  await expect(title(page, 'Progress')).toBeFocused();
});

test('on the smallest screen at 200% text, the plot has 120 points without scrolling', async ({ openApp }) => {
  const page = await openApp({ ...smallest, textScale: 2, sound: sentences(330, 10), loop: true });
  expect(await plotInView(page)).toBeGreaterThanOrEqual(120);
  await tap(page, 'Start');
  await expect(text(page, /^Above range by \d{3} Hz$/)).toBeVisible();
  expect(await plotInView(page)).toBeGreaterThanOrEqual(120);
});
