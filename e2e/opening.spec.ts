import type { Page } from '@playwright/test';
import { voice } from '../test/support/signals';
import { button, expect, openTab, tap, test, text } from './support/app';
import { setPermission } from './support/browser';
import { holdBack, openTracks, type Watched, watchTracks } from './support/microphone';

const sound = voice(160, 30);

const UNANSWERED = /^The microphone did not answer/;

/** The clock runs as usual, and can also be wound forward. */
const withClock = (page: Page) => Promise.all([watchTracks(page), page.clock.install()]);

async function expectPitchAfter(page: Page, control: string): Promise<void> {
  await tap(page, control);
  await expect(text(page, '160 Hz')).toBeVisible();
}

/** Taps, and lets `ms` pass on the page's clock once the browser has opened one more track. */
async function tapAndWait(page: Page, control: string, ms: number): Promise<void> {
  const before = await openTracks(page);
  await tap(page, control);
  await expect.poll(() => openTracks(page)).toBe(before + 1);
  await page.clock.runFor(ms);
}

test('a step of opening or closing that hangs never outlasts a Retry, and its late answer is let go', async ({
  openApp,
}) => {
  const page = await openApp({ sound }, withClock);
  for (const [owner, method] of [
    ['navigator.mediaDevices', 'getUserMedia'],
    ['AudioWorklet.prototype', 'addModule'],
  ]) {
    const answer = await holdBack(page, owner, method);
    await tapAndWait(page, 'Start', 5000);
    await expect(text(page, UNANSWERED)).toBeVisible();
    await expectPitchAfter(page, 'Retry');
    await answer();
    await expect.poll(() => openTracks(page)).toBe(1);
    await tap(page, 'Stop');
    await expect.poll(() => openTracks(page)).toBe(0);
  }

  await holdBack(page, 'AudioContext.prototype', 'close');
  await holdBack(page, 'navigator.permissions', 'query');
  await expectPitchAfter(page, 'Start');
  await tap(page, 'Stop');
  await expectPitchAfter(page, 'Start');
});

test('a track that is ended or muted is named as the cause, also on Read, and Retry works', async ({ openApp }) => {
  const page = await openApp({ sound }, watchTracks);
  const spoilNextTrack = (how: 'ended' | 'muted') =>
    page.evaluate((state) => {
      const open = navigator.mediaDevices.getUserMedia;
      navigator.mediaDevices.getUserMedia = async (constraints) => {
        navigator.mediaDevices.getUserMedia = open;
        const stream = await open(constraints);
        const [track] = stream.getTracks();
        if (state === 'ended') track.stop();
        else Object.defineProperty(track, 'muted', { value: true });
        return stream;
      };
    }, how);

  await openTab(page, 'Read');
  await spoilNextTrack('muted');
  await tap(page, 'Start');
  await expect(text(page, /^The microphone started but sent no sound/)).toBeVisible();

  await openTab(page, 'Live');
  await spoilNextTrack('ended');
  await tap(page, 'Start');
  await expect(text(page, /^The microphone is busy or switched off/)).toBeVisible();
  await expectPitchAfter(page, 'Retry');

  // Later on, a call mutes the track, or it ends without an event.
  await page.evaluate(() => (window as Watched).tracks.at(-1)!.dispatchEvent(new Event('mute')));
  await expect(text(page, /^The microphone stopped/)).toBeVisible();
  await expectPitchAfter(page, 'Retry');
  await page.evaluate(() => (window as Watched).tracks.at(-1)!.stop());
  await expect(text(page, /^The microphone stopped/)).toBeVisible();
});

test("time spent at the browser's prompt is not taken for a hang", async ({ openApp }) => {
  // Like a browser that asks at every opening, this one never reports a lasting permission.
  const page = await openApp({ sound, permission: 'prompt' }, withClock);
  for (const [control, promptMs] of [
    ['Allow', 90_000],
    ['Start', 45_000],
  ] as const) {
    const allow = await holdBack(page, 'navigator.mediaDevices', 'getUserMedia');
    await tapAndWait(page, control, promptMs);
    await allow();
    await expect(text(page, '160 Hz')).toBeVisible();
    await tap(page, 'Stop');
    await expect.poll(() => openTracks(page)).toBe(0);
  }

  await holdBack(page, 'navigator.mediaDevices', 'getUserMedia');
  await tapAndWait(page, 'Start', 61_000);
  await expect(text(page, UNANSWERED)).toBeVisible();

  // Once the prompt has been answered, the browser has only its usual five seconds.
  await holdBack(page, 'navigator.mediaDevices', 'getUserMedia');
  await tapAndWait(page, 'Retry', 6000);
  await expect(button(page, 'Stop')).toBeVisible();
  await setPermission(page, 'granted');
  await expect(text(page, UNANSWERED)).toBeVisible();
});
