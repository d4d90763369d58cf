import type { Page } from '@playwright/test';

export type Watched = Window & typeof globalThis & { tracks: MediaStreamTrack[]; mostOpen: number };

/** Records every track that the app opens. */
export const watchTracks = (page: Page) =>
  page.addInitScript(() => {
    const watched = Object.assign(window, { tracks: [], mostOpen: 0 }) as Watched;
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      watched.tracks.push(...stream.getTracks());
      watched.mostOpen = Math.max(
        watched.mostOpen,
        watched.tracks.filter((track) => track.readyState === 'live').length,
      );
      return stream;
    };
  });

export const openTracks = (page: Page) =>
  page.evaluate(() => (window as Watched).tracks.filter((track) => track.readyState === 'live').length);

/** Holds back the answer to the next call of a browser method, until the returned function is called. */
export async function holdBack(page: Page, owner: string, method: string): Promise<() => Promise<void>> {
  const held = await page.evaluateHandle(`(() => {
    const { promise, resolve } = Promise.withResolvers();
    const real = ${owner}.${method};
    ${owner}.${method} = function (...args) {
      ${owner}.${method} = real;
      return real.apply(this, args).then((answer) => promise.then(() => answer));
    };
    return { resolve };
  })()`);
  return () => held.evaluate((answer) => (answer as { resolve(): void }).resolve());
}
