import { test as base, expect, type Page } from '@playwright/test';
import { APP_URL, launchScene, type Scene } from './browser';
import { longPress, press } from './finger';

export { expect, longPress, press };

export type OpenApp = (scene?: Scene, beforeLoad?: (page: Page) => unknown) => Promise<Page>;

/** Adds `openApp`, and fails any test in which the page throws. */
export const test = base.extend<{ openApp: OpenApp }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  openApp: async ({}, provide) => {
    const closers: (() => Promise<void>)[] = [];
    const errors: Error[] = [];
    await provide(async (scene = {}, beforeLoad) => {
      const { page, close } = await launchScene(scene);
      closers.push(close);
      page.on('pageerror', (error) => errors.push(error));
      await beforeLoad?.(page);
      await page.goto(APP_URL);
      await expect(page.getByRole('tablist')).toBeVisible();
      return page;
    });
    for (const close of closers) await close();
    expect(errors).toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tap = (page: Page, name: string | RegExp) => press(button(page, name));
export const openTab = (page: Page, name: string) => press(page.getByRole('tab', { name }));
export const title = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** The screen in front. The others stay mounted behind it. */
export const screen = (page: Page) => page.getByRole('main');
export const text = (page: Page, wanted: string | RegExp) => screen(page).getByText(wanted, { exact: true });
export const sessionRows = (page: Page) => page.getByRole('button', { name: /, median \d+ Hz/ });

export const rangeChip = (page: Page) => button(page, /^(Your|Starting) range, /);

/** Opens a Progress that has sessions. */
export async function openHistory(page: Page): Promise<void> {
  await openTab(page, 'Progress');
  await expect(sessionRows(page).first()).toBeVisible();
}

/** Its rows come in batches, and a drag has nothing to scroll until more have come than fit. */
export async function openLongHistory(page: Page): Promise<void> {
  await openTab(page, 'Progress');
  await expect(sessionRows(page).nth(7)).toBeAttached();
}

export const readStored = (page: Page, key: string) =>
  page.evaluate((name) => JSON.parse(localStorage.getItem(name) ?? 'null'), key);

/** Waits until the reading's counter of elapsed or voiced seconds has reached `seconds`. */
export async function untilCounted(page: Page, counter: 'Time' | 'Voiced', seconds: number): Promise<void> {
  const counted = async () => {
    const figures = (await text(page, counter).locator('+ *').innerText()).match(/\d+/g) ?? [];
    return figures.reduce((total, figure) => total * 60 + Number(figure), 0);
  };
  await expect.poll(counted, { intervals: [100], timeout: 20_000 + seconds * 3000 }).toBeGreaterThanOrEqual(seconds);
}

export async function startReading(page: Page): Promise<void> {
  await openTab(page, 'Read');
  await tap(page, 'Start');
}

export async function readToResult(page: Page, counter: 'Time' | 'Voiced' = 'Voiced', seconds = 3): Promise<void> {
  await startReading(page);
  await untilCounted(page, counter, seconds);
  await tap(page, 'Stop');
  await expect(title(page, 'Result')).toBeVisible();
}

/** The numbers in one of Result's figures, such as [150, 300] for "P10–P90". */
export async function figure(page: Page, name: string): Promise<number[]> {
  const label = await page.getByRole('link', { name: `${name}, ` }).getAttribute('aria-label');
  return label!
    .slice(name.length)
    .match(/[\d.]+/g)!
    .map(Number);
}

/** Makes localStorage refuse writes, as a full one does, until the returned function is called. */
export async function refuseWrites(page: Page): Promise<() => Promise<void>> {
  const original = await page.evaluateHandle(() => Storage.prototype.setItem);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  return () => page.evaluate((setItem) => void (Storage.prototype.setItem = setItem), original);
}
