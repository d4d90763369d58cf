import type { Page } from '@playwright/test';
import { history } from '../test/support/sessions';
import { voice } from '../test/support/signals';
import {
  button,
  expect,
  openHistory,
  openLongHistory,
  openTab,
  press,
  rangeChip,
  readStored,
  readToResult,
  sessionRows,
  tap,
  test,
  title,
} from './support/app';
import { APP_URL } from './support/browser';
import { centreOf, drag, longPress, type Point, touch } from './support/finger';

const SWIPES: Record<string, (page: Page, from: Point) => Promise<void>> = {
  'a finger': (page, from) => drag(page, from, { x: -160, y: 0 }),
  async 'the mouse'(page, { x, y }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x - 160, y, { steps: 12 });
    await page.mouse.up();
  },
};

for (const [pointer, swipe] of Object.entries(SWIPES)) {
  test(`a swipe with ${pointer} asks before deleting, and does not open the session`, async ({ openApp }) => {
    const page = await openApp({ stored: { sessions: history(3) } });
    await openHistory(page);
    const row = await centreOf(sessionRows(page).first());
    await swipe(page, row);
    await tap(page, 'Keep');
    await expect(title(page, 'Progress')).toBeVisible();

    await press(sessionRows(page).first());
    await tap(page, 'Back');
    await swipe(page, row);
    await tap(page, 'Delete');
    await expect(sessionRows(page)).toHaveText([/^2 Jan/, /^1 Jan/]);
  });
}

test('a slanted drag scrolls the list, a second tap on its tab returns, and a held step repeats until it is left', async ({
  openApp,
}) => {
  const page = await openApp({ stored: { sessions: history(30) }, width: 320, textScale: 1.3 });
  const chart = page.getByRole('img', { name: /^Chart of/ });
  await openLongHistory(page);
  for (const x of [-140, -180]) {
    const top = (await chart.boundingBox())!.y;
    const row = await centreOf(sessionRows(page).first());
    await drag(page, { ...row, x: 260 }, { x, y: -200 }, 300);
    expect((await chart.boundingBox())!.y).toBeLessThan(top - 150);
    await expect(page.getByRole('dialog')).toBeHidden();
    await openTab(page, 'Progress');
    await expect.poll(async () => (await chart.boundingBox())!.y).toBe(top);
  }

  await press(rangeChip(page));
  await expect(page.getByRole('button', { pressed: true })).toHaveText('145–200');
  const heights = await page
    .getByRole('dialog')
    .getByText(/^\d+–\d+$/)
    .evaluateAll((all) => all.map((one) => one.clientHeight));
  expect(heights.map((height) => height < 40)).toEqual([true, true, true]);
  const low = page.getByTestId('range-lowHz');
  await touch(page, [await centreOf(button(page, 'Low edge, plus 5 Hz'))], () => expect(low).toHaveText('190 Hz'));
  await tap(page, 'Low edge, minus 5 Hz');
  await page.waitForTimeout(300);
  await expect(low).toHaveText('185 Hz');

  const minus = await centreOf(button(page, 'Low edge, minus 5 Hz'));
  await page.mouse.move(minus.x, minus.y);
  await page.mouse.down();
  await expect(low).not.toHaveText('185 Hz');
  await page.mouse.move(minus.x - 60, minus.y);
  await page.waitForTimeout(300);
  const slidOffAt = await low.innerText();
  await page.waitForTimeout(500);
  await expect(low).toHaveText(slidOffAt);
  expect(slidOffAt).not.toBe('50 Hz');
});

test('two browser tabs that save and delete at the same moment lose nothing and bring nothing back', async ({
  openApp,
}) => {
  const first = await openApp({ sound: voice(160, 30), stored: { sessions: history(2) } });
  const [second, third] = await Promise.all([first.context().newPage(), first.context().newPage()]);
  await Promise.all([second.goto(APP_URL), third.goto(APP_URL)]);
  // A tab at the back is drawn once a second, which makes every tap slow.
  for (const page of [first, second]) {
    await page.bringToFront();
    await readToResult(page);
  }
  await third.bringToFront();
  await openHistory(third);
  await longPress(sessionRows(third).last());

  const at = Date.now() + 1500;
  const pressAt = (page: Page, name: string) =>
    button(page, name).evaluate(
      (element: HTMLElement, time) => void setTimeout(() => element.click(), time - Date.now()),
      at,
    );
  await Promise.all([pressAt(first, 'Save'), pressAt(second, 'Save'), pressAt(third, 'Delete')]);

  for (const page of [first, second, third]) await expect(sessionRows(page)).toHaveText([/160 Hz/, /160 Hz/, /^2 Jan/]);
  expect(await readStored(third, 'sessions')).toHaveLength(3);
});

async function expectQuestionOnReload(page: Page): Promise<void> {
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
}

test('loading and saving wait for a tab that holds the lock, and a reload asks until the result is stored', async ({
  openApp,
}) => {
  const page = await openApp({ sound: voice(160, 30), stored: { sessions: history(2) } });
  const holdLock = async () => {
    const other = await page.context().newPage();
    await other.goto(APP_URL);
    await other.evaluate(
      () => new Promise((held) => void navigator.locks.request('stored-records', () => new Promise(held))),
    );
    await page.bringToFront();
    return other;
  };
  let holder = await holdLock();
  await page.reload();
  await expect(page.getByRole('status')).toHaveText('Still loading your saved data…');
  await holder.close();
  await readToResult(page);
  await expect(page.getByRole('status')).toBeHidden();

  holder = await holdLock();
  await expectQuestionOnReload(page);
  await tap(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Still saving…');
  await tap(page, 'Continue');
  await expect(sessionRows(page)).toHaveCount(2);
  await expectQuestionOnReload(page);
  await holder.close();
  await expect(sessionRows(page)).toHaveCount(3);
});

test('Escape, a tap outside and a pull down close the Range sheet, also while it opens, and change nothing', async ({
  openApp,
}) => {
  const page = await openApp();
  const pullDown = async () => drag(page, await centreOf(dialogTitle), { x: 0, y: 400 });
  const dialogTitle = page.getByRole('dialog').getByRole('heading');
  for (const dismiss of [() => page.keyboard.press('Escape'), () => page.touchscreen.tap(200, 150), pullDown]) {
    await press(rangeChip(page));
    await expect(page.getByTestId('range-lowHz')).toHaveText('145 Hz');
    await tap(page, '85–155 Hz');
    await dismiss();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  expect(await readStored(page, 'settings')).toBeNull();

  for (const delayMs of [0, 30, 120]) {
    await press(rangeChip(page));
    await page.waitForTimeout(delayMs);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(rangeChip(page)).toBeFocused();
});
