import type { Page } from '@playwright/test';
import { history, settings } from '../test/support/sessions';
import { concat, hiss, silence, tone, voice } from '../test/support/signals';
import { octaveAlternation, glidingWords } from '../test/support/spokenSounds';
import {
  button,
  expect,
  figure,
  longPress,
  openHistory,
  openTab,
  readStored,
  readToResult,
  sessionRows,
  startReading,
  tap,
  test,
  text,
  title,
  untilCounted,
} from './support/app';
import { APP_URL } from './support/browser';

const countMarks = async (page: Page, testId: string) =>
  (await page.getByTestId(testId).getAttribute('d'))!.split('M').length - 1;

// First, so that the others run beside it.
test('check 7: a reading stops itself at 3:00 and shows Result', async ({ openApp }) => {
  test.setTimeout(300_000);
  const page = await openApp({ sound: glidingWords(170, 20), loop: true });
  await startReading(page);
  const startedAt = Date.now();
  await expect(title(page, 'Result')).toBeVisible({ timeout: 270_000 });
  expect(Date.now() - startedAt).toBeGreaterThan(175_000);
  expect(await figure(page, 'Duration')).toEqual([3, 0]);
});

test('check 1: Allow on the gate starts listening, and the pitch appears', async ({ openApp }) => {
  const page = await openApp({ permission: 'prompt', sound: voice(142, 30) });
  await expect(text(page, 'Pitch is analyzed on the phone; nothing is recorded')).toBeVisible();
  await tap(page, 'Allow');
  await expect(text(page, '142 Hz')).toBeVisible();
  await expect(button(page, 'Stop')).toBeVisible();
});

test("check 2: a blocked microphone points to the browser's settings, and Progress still opens", async ({
  openApp,
}) => {
  const page = await openApp({ permission: 'denied' });
  await openTab(page, 'Read');
  await expect(text(page, /Open the site settings/)).toBeVisible();
  await openTab(page, 'Progress');
  await expect(text(page, 'No sessions yet. Do a reading on the Read tab.')).toBeVisible();
});

test('check 3: 220 Hz against 100–150 reads A3, above range by 70 Hz, and does not fade', async ({ openApp }) => {
  const page = await openApp({ sound: tone(220, 30), stored: { settings: settings(100, 150) } });
  await tap(page, 'Start');
  await page.waitForTimeout(6000);
  for (const shown of ['220 Hz', 'A3', 'Above range by 70 Hz']) await expect(text(page, shown)).toBeVisible();
});

test('check 4: silence and a hiss show a dash, and leave a gap with no points', async ({ openApp }) => {
  const page = await openApp({ sound: concat(tone(180, 2), silence(2), hiss(2), tone(260, 20)) });
  await tap(page, 'Start');
  await expect(text(page, '180 Hz')).toBeVisible();
  await expect(text(page, '—')).toBeVisible();
  await expect(text(page, '260 Hz')).toBeVisible();
  await tap(page, 'Stop');

  const paths = await page
    .getByTestId('trace-line')
    .evaluateAll((lines) => lines.map((line) => line.getAttribute('d')));
  const xs = [...paths.join().matchAll(/[ML]([\d.]+)/g)].map(([, x]) => Number(x));
  const widestGap = Math.max(...xs.slice(1).map((x, index) => x - xs[index]));
  const pxPerSecond = (await page.getByTestId('band').boundingBox())!.width / 8;
  expect(widestGap / pxPerSecond).toBeGreaterThan(3.8);
});

test('check 5: two seconds of speech give the message, no Result and nothing saved', async ({ openApp }) => {
  const page = await openApp({ sound: concat(voice(160, 2), silence(30)) });
  await startReading(page);
  await untilCounted(page, 'Time', 4);
  await tap(page, 'Stop');
  await expect(text(page, 'Not enough voiced speech (needs 3 s). Try again.')).toBeVisible();
  await expect(title(page, 'Result')).toBeHidden();
  expect(await readStored(page, 'sessions')).toBeNull();
});

test('check 6: 150 and 300 Hz in turn give P10 150, P90 300 and a spread of 12.0', async ({ openApp }) => {
  const page = await openApp({ sound: octaveAlternation(10) });
  await readToResult(page, 'Time', 10);
  expect(await figure(page, 'P10–P90')).toEqual([150, 300]);
  expect(await figure(page, 'Intonation spread')).toEqual([12]);
});

test('check 8: a saved result is listed with its numbers, and charted as one dot with a bar', async ({ openApp }) => {
  const page = await openApp({ sound: glidingWords(170, 20) });
  await readToResult(page);
  const [[median], [p10, p90], [percent]] = await Promise.all(
    ['Median pitch', 'P10–P90', 'Time in range'].map((name) => figure(page, name)),
  );
  await tap(page, 'Save');
  await expect(page.getByRole('status')).toHaveText('Saved to Progress');
  await expect(sessionRows(page)).toHaveAccessibleName(
    new RegExp(`median ${median} Hz. Mostly ${p10}–${p90} Hz. Spread .+. ${percent}% in range .145–200 Hz`),
  );
  await expect(page.getByTestId('trend-dots')).toBeVisible();
  expect([await countMarks(page, 'trend-dots'), await countMarks(page, 'trend-bars')]).toEqual([1, 1]);
});

test('check 9: deleting the middle of three sessions leaves two, also after reopening', async ({ openApp }) => {
  const page = await openApp({ stored: { sessions: history(3) } });
  await openHistory(page);
  await longPress(sessionRows(page).nth(1));
  await tap(page, 'Delete');
  await expect(sessionRows(page)).toHaveCount(2);
  expect(await countMarks(page, 'trend-dots')).toBe(2);
  await page.reload();
  await openTab(page, 'Progress');
  await expect(sessionRows(page)).toHaveText([/^3 Jan 2024/, /^1 Jan 2024/]);
});

test('check 10: the 501st session pushes out the oldest', async ({ openApp }) => {
  const page = await openApp({ sound: voice(160, 30), stored: { sessions: history(500) } });
  await readToResult(page);
  await tap(page, 'Save');
  await expect(text(page, '500 sessions')).toBeVisible();
  const stored = await readStored(page, 'sessions');
  expect([stored.length, stored[0].id]).toEqual([500, 's1']);
  expect(await sessionRows(page).count()).toBeLessThan(60);
});

test('check 11: the Range sheet stops at 50 and at a gap of 10, and takes a preset', async ({ openApp }) => {
  const page = await openApp({ stored: { settings: settings(50, 150) } });
  await tap(page, /^Your range/);
  await expect(button(page, 'Low edge, minus 5 Hz')).toBeDisabled();
  for (let presses = 0; presses < 18; presses++) await button(page, 'Low edge, plus 5 Hz').tap();
  await expect(page.getByTestId('range-lowHz')).toHaveText('140 Hz');
  await expect(button(page, 'Low edge, plus 5 Hz')).toBeDisabled();
  await tap(page, '145–200 Hz');
  await tap(page, 'Done');
  await expect(button(page, 'Your range, 145–200 Hz')).toBeVisible();
  expect(await readStored(page, 'settings')).toEqual({ ...settings(145, 200), rangeChosen: true });
});

test('check 12: a whole reading fetches only the app, logs nothing, stores only two keys, and works offline', async ({
  openApp,
}) => {
  const requests: string[] = [];
  const logged: string[] = [];
  const page = await openApp({ permission: 'prompt', sound: glidingWords(170, 20) }, (opening) => {
    opening.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
    opening.on('websocket', (socket) => requests.push(socket.url()));
    opening.on('console', (message) => logged.push(message.text()));
  });
  await tap(page, 'Allow');
  await expect(text(page, /^(In|Above|Below) range/)).toBeVisible();
  await page.context().setOffline(true);
  await readToResult(page);
  await tap(page, 'Save');
  await expect(sessionRows(page)).toHaveCount(1);
  for (const tab of ['Guide', 'Live', 'Read', 'Progress']) {
    await openTab(page, tab);
    await expect(title(page, tab)).toBeVisible();
  }

  const ownFile = new RegExp(`^GET ${APP_URL}([^?]+\\.(js|ttf|png|ico))?$`);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
  expect(logged.filter((line) => /\d{2}/.test(line))).toEqual([]);
  const traces = await page.evaluate(async () => ({
    keys: Object.keys(localStorage).sort(),
    others: [
      sessionStorage.length,
      document.cookie.length,
      (await indexedDB.databases()).length,
      (await caches.keys()).length,
    ],
    // Counts the origin's private file system too.
    otherBytes: (await navigator.storage.estimate()).usage,
  }));
  expect(traces).toEqual({ keys: ['sessions', 'settings'], others: [0, 0, 0, 0], otherBytes: 0 });
  expect(JSON.stringify(await readStored(page, 'sessions')).length).toBeLessThan(400);
});
