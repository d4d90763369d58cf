import type { Page } from '@playwright/test';
import { history } from '../test/support/sessions';
import { voice } from '../test/support/signals';
import { button, expect, openHistory, readStored, readToResult, sessionRows, tap, test, title } from './support/app';
import { APP_URL } from './support/browser';

async function swipeLeft(page: Page, distance: number): Promise<void> {
  const { x, y, width, height } = (await sessionRows(page).first().boundingBox())!;
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 30 - distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('a swipe asks before deleting, and does not open the session', async ({ openApp }) => {
  const page = await openApp({ stored: { sessions: history(3) } });
  await openHistory(page);
  await swipeLeft(page, 160);
  await tap(page, 'Keep');
  await expect(title(page, 'Progress')).toBeVisible();

  // Once it has slid back, the row works as before.
  await expect(async () => {
    await sessionRows(page).first().click({ timeout: 1000 });
    await expect(title(page, 'Session')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await tap(page, 'Back');
  await swipeLeft(page, 160);
  await tap(page, 'Delete');
  await expect(sessionRows(page)).toHaveText([/^2 Jan/, /^1 Jan/]);
});

test('two browser tabs that save and delete at the same moment lose nothing and bring nothing back', async ({
  openApp,
}) => {
  const first = await openApp({ sound: voice(160, 30), stored: { sessions: history(2) } });
  const [second, third] = await Promise.all([first.context().newPage(), first.context().newPage()]);
  await Promise.all([second.goto(APP_URL), third.goto(APP_URL)]);
  await Promise.all([readToResult(first), readToResult(second)]);
  await openHistory(third);
  await sessionRows(third).last().click({ delay: 900 });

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

test('the browser asks before an unsaved result is reloaded away', async ({ openApp }) => {
  const page = await openApp({ sound: voice(160, 30) });
  await readToResult(page);
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await expect(button(page, 'Save')).toBeVisible();
});

test('Escape, a tap outside and a pull down close the Range sheet and change nothing', async ({ openApp }) => {
  const page = await openApp();
  async function pullDown() {
    await title(page, 'Your range').hover();
    await page.mouse.down();
    await page.mouse.move(200, 830, { steps: 12 });
    await page.mouse.up();
  }
  for (const dismiss of [() => page.keyboard.press('Escape'), () => page.mouse.click(200, 150), pullDown]) {
    await tap(page, 'Your range, 145–200 Hz');
    await expect(page.getByTestId('range-lowHz')).toHaveText('145 Hz');
    await tap(page, '85–155 Hz');
    await dismiss();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  expect(await readStored(page, 'settings')).toBeNull();
});

test('closing the Range sheet while it is still opening leaves the app usable', async ({ openApp }) => {
  const page = await openApp();
  for (const delayMs of [0, 30, 120]) {
    await tap(page, /^Your range/);
    await page.waitForTimeout(delayMs);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(button(page, /^Your range/)).toBeFocused();
});
