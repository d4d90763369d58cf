import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { voice } from '../test/support/signals';
import { expect, openTab, readToResult, sessionRows, tap, test, title } from './support/app';

// Chromium's offline switch lets a worklet's fetch through, so only the server can tell what was asked of it.
test('a loaded page asks its server for nothing, also where fonts load lazily', async ({ openApp }) => {
  const serve = sirv('dist');
  const refused: string[] = [];
  let serving = true;
  const server = createServer((request, response) => {
    if (serving) return serve(request, response);
    // The browser fetches the tab's icon when it likes.
    if (request.url !== '/favicon.ico') refused.push(request.url!);
    response.destroy();
  });
  await new Promise<void>((listening) => server.listen(0, 'localhost', listening));
  const origin = `http://localhost:${(server.address() as AddressInfo).port}`;

  try {
    const page = await openApp({ sound: voice(160, 30) }, (opening) =>
      opening.addInitScript(() => Object.defineProperty(navigator, 'userAgent', { value: 'iPhone' })),
    );
    await page.context().grantPermissions(['microphone'], { origin });
    await page.goto(origin);
    await expect(title(page, 'Live')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => [...new Set([...document.fonts].map((font) => font.status))]))
      .toEqual(['loaded']);
    serving = false;

    await readToResult(page);
    await tap(page, 'Save');
    await expect(sessionRows(page)).toHaveCount(1);
    await openTab(page, 'Guide');
    await expect(title(page, 'Guide')).toBeVisible();
    expect(refused).toEqual([]);
  } finally {
    server.close().closeAllConnections();
  }
});
