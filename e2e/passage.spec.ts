import type { Page } from '@playwright/test';
import { sentences } from '../test/support/spokenSounds';
import { button, expect, openTab, tap, test, text, untilCounted } from './support/app';
import { SCREENS } from './support/browser';
import { centreOf, drag } from './support/finger';

const PHONES = {
  'a usual phone': { device: SCREENS.android, leastLines: 11 },
  'a small phone': { device: { width: 320, height: 568 }, leastLines: 5 },
  'a small phone at 200% text': { device: { width: 320, height: 568, textScale: 2 }, leastLines: 4 },
};

/** The passage's lines by number: those that are whole on screen, cut by the cue's edge, and on the bookmark. */
type Lines = { whole: number[]; cut: number[]; marked: number[]; count: number; firstY: number };

function linesOnScreen(page: Page): Promise<Lines> {
  return page.getByTestId('passage').evaluate((scroller) => {
    const view = scroller.getBoundingClientRect();
    const fold =
      scroller.parentElement!.querySelector('[data-testid=fold]')?.getBoundingClientRect().top ?? view.bottom;
    const lines = [...scroller.querySelectorAll('[data-testid=paragraph]')].flatMap((paragraph) => {
      const range = document.createRange();
      range.selectNodeContents(paragraph);
      return [...new Map([...range.getClientRects()].map((line) => [line.top, line])).values()];
    });
    const mark = scroller.querySelector('[data-testid=bookmark]')?.getBoundingClientRect();
    const numbersOf = (wanted: (line: DOMRect) => boolean) =>
      lines.flatMap((line, index) => (wanted(line) ? index : []));
    return {
      whole: numbersOf(({ top, bottom }) => top >= view.top && bottom <= fold),
      cut: numbersOf(({ top, bottom }) => top < fold && bottom > fold),
      marked: numbersOf(({ top, bottom }) => !!mark && top >= mark.top && bottom <= mark.bottom),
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
  test(`on ${name}, a reading leaves the passage its room, and the cue leads on from line to line`, async ({
    openApp,
  }) => {
    const page = await openApp({ ...device, sound: sentences(170, 10), loop: true });
    await openTab(page, 'Read');
    const cue = button(page, 'More below');
    await expect(cue).toBeVisible();
    const cueAt = () => text(page, 'More below').boundingBox();
    const cuePlace = await cueAt();
    await expect(text(page, /^Warm up before Start/)).toBeInViewport({ ratio: 1 });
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

    await drag(page, await centreOf(cue), { x: 0, y: -40 }, 200);
    await untilMoved(page, idle.firstY);
    await expect(cue).toBeVisible();
    expect((await linesOnScreen(page)).marked).toEqual([]);

    const seen = new Set(idle.whole);
    for (;;) {
      const { whole, cut, firstY } = await linesOnScreen(page);
      expect(cut).toEqual([]);
      whole.forEach((line) => seen.add(line));
      if (!(await cue.isVisible())) break;
      expect(await cueAt()).toEqual(cuePlace);
      await tap(page, 'More below');
      await untilMoved(page, firstY);
      const lastRead = whole.at(-1)!;
      const next = await linesOnScreen(page);
      expect([next.whole[0], next.marked]).toEqual([lastRead, lastRead + 1 < idle.count ? [lastRead + 1] : []]);
    }
    expect(seen.size).toBe(idle.count);
    await expect(text(page, 'End of the passage')).toBeInViewport({ ratio: 1 });
  });
}
