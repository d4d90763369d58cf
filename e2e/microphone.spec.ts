import type { Page } from '@playwright/test';
import { voice } from '../test/support/signals';
import { glidingWords } from '../test/support/spokenSounds';
import { button, expect, openTab, press, startReading, tap, test, text, title, untilCounted } from './support/app';
import { setPermission } from './support/browser';
import { openTracks, type Watched, watchTracks } from './support/microphone';

const sound = voice(160, 30);

test('rapid taps and tab switches never open two streams, or leave one open', async ({ openApp }) => {
  const page = await openApp({ sound }, watchTracks);
  expect(await page.evaluate(() => (window as Watched).tracks.length)).toBe(0);
  // From within the page, since a finger's quick second tap on the same spot is dropped.
  await button(page, 'Start').evaluate(async (toggle: HTMLElement) => {
    for (let presses = 0; presses < 9; presses++) {
      toggle.click();
      await new Promise((later) => setTimeout(later, 15));
    }
  });
  await expect.poll(() => page.evaluate(() => (window as Watched).tracks.length)).toBeGreaterThan(1);
  await startReading(page);
  await openTab(page, 'Live');
  await tap(page, 'Start');
  await expect(text(page, '160 Hz')).toBeVisible();
  await openTab(page, 'Guide');
  await expect.poll(() => openTracks(page)).toBe(0);
  expect(await page.evaluate(() => (window as Watched).mostOpen)).toBe(1);
});

const INTERRUPTIONS: Record<string, (page: Page) => Promise<unknown>> = {
  'an unplugged microphone': (page) =>
    page.evaluate(() => (window as Watched).tracks[0].dispatchEvent(new Event('ended'))),
  'hiding the page': (page) =>
    page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    }),
};

for (const [name, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${name} ends a reading in its Result, and Discard leads back to Read`, async ({ openApp }) => {
    const page = await openApp({ sound }, watchTracks);
    await startReading(page);
    await untilCounted(page, 'Voiced', 3);
    await interrupt(page);
    await expect(text(page, '160 Hz')).toBeVisible();
    await expect.poll(() => openTracks(page)).toBe(0);
    await tap(page, 'Discard');
    await press(page.getByRole('dialog').getByRole('button', { name: 'Discard' }));
    await expect(title(page, 'Read')).toBeVisible();
  });
}

test('a faint microphone is read, and goes on being read when the page is blocked for three seconds', async ({
  openApp,
}) => {
  const page = await openApp({ sound: glidingWords(170, 20, -50) });
  await startReading(page);
  await untilCounted(page, 'Time', 1);
  await page.evaluate(() => {
    for (const until = Date.now() + 3000; Date.now() < until;);
  });
  await untilCounted(page, 'Time', 7);
  await tap(page, 'Stop');
  await expect(page.getByRole('link', { name: /^Median pitch, 1[5-8]\d Hz/ })).toBeVisible();
});

test('a machine without a microphone is told so, also on a first visit', async ({ openApp }) => {
  const page = await openApp({ permission: 'prompt' });
  await tap(page, 'Allow');
  await expect(text(page, /^No microphone was found/)).toBeVisible();
});

test('a busy microphone is named, and Retry works once it is free', async ({ openApp }) => {
  const page = await openApp({ sound });
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => {
      Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia');
      return Promise.reject(new DOMException('', 'NotReadableError'));
    };
  });
  await tap(page, 'Start');
  await expect(text(page, /^The microphone is busy/)).toBeVisible();
  await tap(page, 'Retry');
  await expect(text(page, '160 Hz')).toBeVisible();
});

test('a browser that ignores the 16 kHz request gets a message, and no pitch', async ({ openApp }) => {
  const page = await openApp({ sound }, watchTracks);
  await page.evaluate(() => {
    window.AudioContext = new Proxy(AudioContext, { construct: (Real) => new Real({ sampleRate: 48000 }) });
  });
  await tap(page, 'Start');
  await expect(text(page, /cannot deliver sound at 16 kHz/)).toBeVisible();
  expect(await openTracks(page)).toBe(0);
});

test('allowing the microphone in the site settings lifts the gate', async ({ openApp }) => {
  const page = await openApp({ sound, permission: 'denied' });
  await expect(button(page, 'Check again')).toBeVisible();
  await setPermission(page, 'granted');
  await expect(button(page, 'Start')).toBeVisible();
});
