import type { Page } from '@playwright/test';
import { history, session, settings } from '../../test/support/sessions';
import { concat, silence, tone } from '../../test/support/signals';
import { sentences } from '../../test/support/spokenSounds';
import {
  button,
  expect,
  openHistory,
  openTab,
  press,
  refuseWrites,
  sessionRows,
  startReading,
  tap,
  text,
  title,
} from './app';
import type { Scene } from './browser';
import { startAndHear } from './fastForward';

type Visit = (state: string) => Promise<void>;
type Leg = { scene: () => Scene; walk(page: Page, visit: Visit): Promise<void> };

/** Walks through every screen and state, and calls `visit` in each. */
export const TOUR: Record<string, Leg> = {
  'first launch': {
    scene: () => ({ permission: 'prompt' }),
    async walk(page, visit) {
      await expect(button(page, 'Allow')).toBeVisible();
      await visit('gate');
      await openTab(page, 'Progress');
      await visit('progress-empty');
      await openTab(page, 'Guide');
      await visit('guide');
    },
  },
  'a blocked microphone': {
    scene: () => ({ permission: 'denied' }),
    async walk(page, visit) {
      await openTab(page, 'Read');
      await visit('gate-blocked');
      await tap(page, 'Check again');
      await expect(text(page, 'Still blocked.')).toBeVisible();
      await visit('gate-still-blocked');
    },
  },
  'a missing microphone': {
    scene: () => ({}),
    async walk(page, visit) {
      await tap(page, 'Start');
      await expect(button(page, 'Retry')).toBeVisible();
      await visit('live-fault');
      await startReading(page);
      await expect(button(page, 'Retry')).toBeVisible();
      await visit('read-fault');
    },
  },
  'speaking near the range': {
    scene: () => ({ sound: sentences(170, 20), loop: true }),
    async walk(page, visit) {
      await visit('live-idle');
      await startAndHear(page, sentences(170, 8));
      await visit('live');
      await openTab(page, 'Read');
      await visit('read-idle');
      await tap(page, 'Start');
      await tap(page, 'Stop');
      await visit('read-too-short');
      await startAndHear(page, concat(tone(440, 3), silence(1), sentences(170, 20)), { name: 'Retry' });
      await tap(page, 'More below');
      await visit('reading');
      await tap(page, 'Stop');
      await expect(title(page, 'Result')).toBeVisible();
      await visit('result');
      await page.getByRole('img', { name: /^The reading/ }).scrollIntoViewIfNeeded();
      await visit('result-over-time');
      await tap(page, /Count it$/);
      await press(page.getByRole('link', { name: /^Intonation spread/ }));
      await visit('guide-topic');
      await tap(page, 'Back');
      await tap(page, 'Discard');
      await visit('result-discard');
      await tap(page, 'Keep');
      const acceptWrites = await refuseWrites(page);
      await tap(page, 'Save');
      await expect(button(page, 'Retry')).toBeVisible();
      await visit('result-not-saved');
      await acceptWrites();
      await tap(page, 'Retry');
      await expect(sessionRows(page)).toHaveCount(1);
      await visit('progress-one');
    },
  },
  'speaking far from a narrow range': {
    scene: () => ({ sound: sentences(115, 20), loop: true, stored: { settings: settings(240, 250) } }),
    async walk(page, visit) {
      await startAndHear(page, sentences(115, 4));
      await visit('live-far');
      await openTab(page, 'Read');
      await startAndHear(page, sentences(115, 5));
      await tap(page, 'Stop');
      await expect(title(page, 'Result')).toBeVisible();
      await visit('result-far');
    },
  },
  'a few sessions': {
    scene: () => ({
      stored: {
        sessions: [
          ...history(2),
          session({ medianHz: 98, p10Hz: 84, p90Hz: 120, inRangePct: 0, endedBy: 'microphone' }),
        ],
      },
    }),
    async walk(page, visit) {
      await openHistory(page);
      await visit('progress-three');
      await press(sessionRows(page).first());
      await visit('session');
      await tap(page, 'Delete');
      await visit('session-delete');
      await tap(page, 'Keep');
      await tap(page, 'Back');
      await tap(page, /^Starting range,/);
      await visit('range-sheet');
    },
  },
  'a full history with a broken session': {
    scene: () => ({ stored: { sessions: [...history(500), 'broken'] } }),
    async walk(page, visit) {
      await openTab(page, 'Progress');
      await visit('progress-full');
    },
  },
};
