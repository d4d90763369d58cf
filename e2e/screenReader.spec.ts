import type { Locator } from '@playwright/test';
import { voice } from '../test/support/signals';
import { button, expect, refuseWrites, startReading, test, title, untilCounted } from './support/app';

/** As Firefox clicks for a screen reader: one click is counted, but no pointer came down. */
const clickAsFirefoxDoes = (control: Locator) =>
  control.evaluate((element) => {
    const click = { bubbles: true, detail: 1 };
    element.dispatchEvent(new MouseEvent('mousedown', click));
    element.dispatchEvent(new MouseEvent('mouseup', click));
    element.dispatchEvent(new PointerEvent('click', { ...click, pointerType: '' }));
  });

test("after a finger's tap, keys and a screen reader's clicks in Firefox count, and the focus stays in sight", async ({
  openApp,
}) => {
  const page = await openApp({ sound: voice(160, 30) });
  await startReading(page);
  await untilCounted(page, 'Voiced', 3);
  await clickAsFirefoxDoes(button(page, 'Stop'));
  await expect(title(page, 'Result')).toBeFocused();

  await page.getByRole('link', { name: /^Intonation spread/ }).press('Enter');
  await expect(title(page, 'Spread in semitones')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(title(page, 'Result')).toBeFocused();

  await refuseWrites(page);
  await button(page, 'Save').press('Enter');
  await expect(button(page, 'Retry')).toBeFocused();

  await clickAsFirefoxDoes(button(page, 'Discard'));
  await clickAsFirefoxDoes(page.getByRole('dialog').getByRole('button', { name: 'Discard' }));
  await expect(title(page, 'Read')).toBeFocused();

  // Once round the page, without reaching Live behind it.
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
