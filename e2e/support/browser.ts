import { chromium, type Page } from '@playwright/test';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findChromium } from '../../scripts/chromium';
import { concat, silence } from '../../test/support/signals';
import { toWav } from './wav';

export const APP_PORT = Number(process.env.APP_PORT ?? 8173);
export const APP_URL = `http://localhost:${APP_PORT}/`;

/** A phone's status bar and home bar. */
export const INSETS = { top: 59, bottom: 34 };

const NO_MICROPHONE = `MediaDevices.prototype.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError'))`;

export type Device = { width?: number; height?: number; insets?: typeof INSETS; dark?: boolean; textScale?: number };

/** The screens that the layout is made for. */
export const SCREENS = {
  android: { width: 360, height: 740, insets: { top: 28, bottom: 48 } },
  smallIphone: { width: 375, height: 667, insets: { top: 20, bottom: 0 } },
  laptop: { width: 1366, height: 650, insets: { top: 0, bottom: 0 } },
  smallest: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

export async function setInsets(page: Page, insets: typeof INSETS): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export type Scene = Device & {
  /** Played into the microphone from the start each time it opens. Without it there is no microphone. */
  sound?: Float32Array;
  loop?: boolean;
  /** "prompt" is a first visit, by someone who then accepts the browser's prompt. */
  permission?: 'granted' | 'prompt' | 'denied';
  /** What localStorage holds before the first load. A string is stored as it is, and anything else as JSON. */
  stored?: { settings?: unknown; sessions?: unknown };
};

export async function setPermission(page: Page, setting: 'granted' | 'denied'): Promise<void> {
  await page.context().clearPermissions();
  // Whatever is not listed is denied.
  await page.context().grantPermissions(setting === 'granted' ? ['microphone'] : [], { origin: APP_URL });
}

/** Starts a browser of its own, since the microphone's sound is a launch flag. */
export async function launchScene(scene: Scene): Promise<{ page: Page; close(): Promise<void> }> {
  const { sound, loop, permission = 'granted', stored = {}, width = 390, height = 844, dark, textScale = 1 } = scene;
  const folder = mkdtempSync(join(tmpdir(), 'pitch-scene-'));
  const args = [`--blink-settings=defaultFontSize=${16 * textScale}`];
  if (permission === 'prompt') args.push('--auto-accept-camera-and-microphone-capture');
  if (sound) {
    const file = join(folder, 'microphone.wav');
    // Chromium repeats a file's last block after its end, which would sound as a tone.
    writeFileSync(file, toWav(loop ? sound : concat(sound, silence(1))));
    args.push(
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${file}${loop ? '' : '%noloop'}`,
    );
  }

  const browser = await chromium.launch({ executablePath: findChromium(), args });
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: typeof value === 'string' ? value : JSON.stringify(value),
  }));
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    colorScheme: dark ? 'dark' : 'light',
    timezoneId: 'UTC',
    storageState: { cookies: [], origins: [{ origin: new URL(APP_URL).origin, localStorage }] },
  });
  // The developer's own microphone must stay closed, and must not decide the outcome.
  if (!sound) await context.addInitScript(NO_MICROPHONE);
  const page = await context.newPage();
  await setInsets(page, scene.insets ?? INSETS);
  if (permission !== 'prompt') await setPermission(page, permission);

  return {
    page,
    async close() {
      await browser.close();
      rmSync(folder, { recursive: true });
    },
  };
}
