import type { Page } from '@playwright/test';
import { sentences } from '../test/support/spokenSounds';
import { button, expect, openTab, tap, test, text, untilCounted } from './support/app';

const PHONES = {
  'a usual phone': { device: {}, leastLines: 12 },
  'a small phone': { device: { width: 320, height: 568 }, leastLines: 5 },
  'a small phone at 200% text': { device: { width: 320, height: 568, textScale: 2 }, leastLines: 4 },
};

/** The passage's lines by number: those that are whole on screen, and those that the cue's edge cuts. */
function linesOnScreen(page: Page): Promise<{ whole: number[]; cut: number[]; count: number; firstY: number }> {
  return page.getByTestId('passage').evaluate((scroller) => {
    const view = scroller.getBoundingClientRect();
    const fold = document.querySelector('[data-testid=passage-foot]')?.getBoundingClientRect().top ?? view.bottom;
    const lines = [...scroller.querySelectorAll('[data-testid=paragraph]')].flatMap((paragraph) => {
      const range = document.createRange();
      range.selectNodeContents(paragraph);
      return [...new Map([...range.getClientRects()].map((line) => [line.top, line])).values()];
    });
    const numbersOf = (wanted: (line: DOMRect) => boolean) =>
      lines.flatMap((line, index) => (wanted(line) ? index : []));
    return {
      whole: numbersOf(({ top, bottom }) => top >= view.top && bottom <= fold),
      cut: numbersOf(({ top, bottom }) => top < fold && bottom > fold),
      count: lines.length,
      firstY: lines[0].top,
    };
  });
}

/** Waits until the text has moved from `fromY` and come to rest. */
async function untilMoved(page: Page, fromY: number): Promise<void> {
  let lastY = fromY;
  const atRest = async () => {
    const [beforeY, { firstY }] = [lastY, await linesOnScreen(page)];
    lastY = firstY;
    return firstY !== fromY && firstY === beforeY;
  };
  await expect.poll(atRest, { intervals: [150] }).toBe(true);
}

for (const [name, { device, leastLines }] of Object.entries(PHONES)) {
  test(`on ${name}, a reading leaves the passage its room, and the cue leads through every line`, async ({
    openApp,
  }) => {
    const page = await openApp({ ...device, sound: sentences(170, 10), loop: true });
    await openTab(page, 'Read');
    const cue = button(page, 'More below');
    await expect(cue).toBeVisible();
    const idle = await linesOnScreen(page);
    expect(idle.whole.length).toBeGreaterThanOrEqual(leastLines);

    await tap(page, 'Start');
    await untilCounted(page, 'Voiced', 1);
    expect(await linesOnScreen(page)).toEqual(idle);
    const [time, voiced] = await Promise.all(
      [/^\d:\d\d$/, /^\d+ s$/].map((figure) => text(page, figure).boundingBox()),
    );
    // "179 s" is five characters wide, to the timer's four.
    expect(voiced!.x + voiced!.width - (time!.width * 5) / 4 - (time!.x + time!.width)).toBeGreaterThan(12);

    await page.getByTestId('passage').evaluate((scroller) => (scroller.scrollTop = 6));
    await untilMoved(page, idle.firstY);
    await expect(cue).toBeVisible();

    const seen = new Set<number>();
    for (;;) {
      const { whole, cut, firstY } = await linesOnScreen(page);
      expect(cut).toEqual([]);
      whole.forEach((line) => seen.add(line));
      if (!(await cue.isVisible())) break;
      await tap(page, 'More below');
      await untilMoved(page, firstY);
    }
    expect(seen.size).toBe(idle.count);
    await expect(text(page, 'End of the passage')).toBeInViewport({ ratio: 1 });
  });
}
