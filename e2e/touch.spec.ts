import type { Page } from '@playwright/test';
import { history, settings } from '../test/support/sessions';
import { glidingWords } from '../test/support/spokenSounds';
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
  refuseWrites,
  sessionRows,
  startReading,
  tap,
  test,
  title,
  untilCounted,
} from './support/app';
import { touchFaults } from './support/audit';
import { INSETS } from './support/browser';
import { centreOf, doubleTap, drag, longPress, tapQuickly, touch } from './support/finger';

const sound = glidingWords(170, 20);
const dialog = (page: Page) => page.getByRole('dialog');
const inDialog = (page: Page, name: string) => dialog(page).getByRole('button', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test('a finger held on a row does not press the Delete that appears under it', async ({ openApp }) => {
  const page = await openApp({ stored: { sessions: history(3), settings: settings(150, 200) } });
  await openHistory(page);
  await longPress(sessionRows(page).first());
  const whereDeleteAppears = await centreOf(inDialog(page, 'Delete'));
  await tap(page, 'Keep');

  await touch(page, [whereDeleteAppears], () => dialog(page).waitFor());
  await page.waitForTimeout(300);
  expect(await readStored(page, 'sessions')).toHaveLength(3);
  await tap(page, 'Delete');
  await expect(sessionRows(page)).toHaveCount(2);
});

test('a double tap on Start, Stop or Save is one action, and Progress then shows its top', async ({ openApp }) => {
  const page = await openApp({ sound, stored: { sessions: history(40) } });
  await openLongHistory(page);
  await drag(page, { x: 200, y: 700 }, { x: 0, y: -500 }, 300);
  await expect(page.getByTestId('trend-dots').last()).not.toBeInViewport();

  await openTab(page, 'Live');
  await doubleTap(button(page, 'Start'));
  await doubleTap(button(page, 'Stop'));
  await expect(button(page, 'Start')).toBeVisible();

  await openTab(page, 'Read');
  await doubleTap(button(page, 'Start'));
  await untilCounted(page, 'Voiced', 3);
  await doubleTap(button(page, 'Stop'));
  await expect(dialog(page)).toBeHidden();
  await doubleTap(button(page, 'Save'));
  await expect(title(page, 'Progress')).toBeVisible();
  await expect(page.getByTestId('trend-dots').last()).toBeInViewport();
  await expect(sessionRows(page).first()).toBeInViewport();
  await expect(sessionRows(page).first()).not.toHaveText(/2024/);
});

test('a double tap on a row, Delete, Keep, the chip or the scrim is one action', async ({ openApp }) => {
  const page = await openApp({ stored: { sessions: history(6) } });
  await openHistory(page);
  await doubleTap(sessionRows(page).first());
  await expect(title(page, 'Session')).toBeVisible();
  await doubleTap(button(page, 'Delete'));
  await doubleTap(button(page, 'Keep'));
  await expect(title(page, 'Session')).toBeVisible();
  await tap(page, 'Delete');
  await doubleTap(inDialog(page, 'Delete'));
  await expect(title(page, 'Progress')).toBeVisible();
  expect(await readStored(page, 'sessions')).toHaveLength(5);

  const chip = await centreOf(rangeChip(page));
  await doubleTap(rangeChip(page));
  await expect(button(page, 'Done')).toBeInViewport();
  await tapQuickly(page, [chip, chip, chip]);
  await expect(dialog(page)).toBeHidden();
});

test('quick taps on plus, on different places and on the keyboard all count', async ({ openApp }) => {
  const page = await openApp({ sound });
  const [start, read, guide] = await Promise.all(
    [button(page, 'Start'), tab(page, 'Read'), tab(page, 'Guide')].map(centreOf),
  );
  await press(rangeChip(page));
  await page.waitForTimeout(500);
  const [plus, minus, done] = await Promise.all(
    ['High edge, plus 5 Hz', 'Low edge, minus 5 Hz', 'Done'].map((name) => centreOf(button(page, name))),
  );
  await tapQuickly(page, [plus, plus, plus, minus, minus, done, guide]);
  await expect(title(page, 'Guide')).toBeVisible();
  expect(await readStored(page, 'settings')).toMatchObject({ rangeLowHz: 135, rangeHighHz: 215 });

  await tapQuickly(page, [read, start]);
  await button(page, 'Stop').press('Enter');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Stop')).toBeFocused();
});

test('a finger on Stop, or on its way there, presses nothing when the reading ends by itself', async ({ openApp }) => {
  const page = await openApp({ sound }, (opening) =>
    opening.addInitScript(() => {
      const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        const stream = await open(constraints);
        window.addEventListener('unplug', () => stream.getTracks()[0].dispatchEvent(new Event('ended')));
        return stream;
      };
    }),
  );
  const unplug = () => page.evaluate(() => window.dispatchEvent(new Event('unplug')));
  await startReading(page);
  await untilCounted(page, 'Time', 1);
  const stop = await centreOf(button(page, 'Stop'));
  await touch(page, [stop], () => unplug().then(() => button(page, 'Retry').waitFor()));
  await page.waitForTimeout(500);

  await tap(page, 'Retry');
  await untilCounted(page, 'Voiced', 3);
  // The page's clock stands still, so that the tap comes in the first moment of Result.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 500);
  await unplug();
  const save = (await button(page, 'Save').boundingBox())!;
  await touch(page, [{ x: save.x + 20, y: save.y + 20 }]);
  await page.clock.resume();
  await page.waitForTimeout(500);
  await expect(title(page, 'Result')).toBeVisible();
  expect(await readStored(page, 'sessions')).toBeNull();
});

test('on a small phone in large text, the message of a failed write stays clear of every control', async ({
  openApp,
}) => {
  const page = await openApp({ sound, width: 320, height: 568, textScale: 2 });
  await refuseWrites(page);
  await press(rangeChip(page));
  await tap(page, 'Done');
  await page.waitForTimeout(700);
  await expect(button(page, 'Done')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Close without saving');

  await readToResult(page);
  await tap(page, 'Save');
  const message = page.getByRole('status');
  await expect.poll(async () => Math.round((await message.boundingBox())!.y)).toBe(INSETS.top + 4);
  expect(await touchFaults(page)).toEqual([]);

  await doubleTap(button(page, 'Discard'));
  await doubleTap(inDialog(page, 'Discard'));
  await expect(button(page, 'Start')).toBeVisible();
  await expect(message).toBeHidden();
});
