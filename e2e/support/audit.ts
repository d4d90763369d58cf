import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { DISCLAIMING_PARTS } from '../../test/support/verdictWords';
import { INSETS } from './browser';

/** Every rule that axe enables by default, contrast and best practices included. */
export async function axeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => (window as unknown as { axe: typeof axe }).axe.run());
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** All text and labels on the page, less the Guide's statements of what the app does not do. */
export function wordsOnPage(page: Page): Promise<string> {
  return page.evaluate((exempt) => {
    const body = document.body.cloneNode(true) as HTMLElement;
    for (const part of body.querySelectorAll(exempt.map((id) => `[data-testid="${id}"]`).join())) part.remove();
    return [...body.querySelectorAll('*')]
      .flatMap((element) => [element.getAttribute('aria-label'), element.firstChild?.nodeValue])
      .join('\n');
  }, DISCLAIMING_PARTS);
}

/** Controls smaller than a thumb, and text that is cut off or runs past the screen's sides. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    for (const control of document.querySelectorAll('[role=button], [role=link], [role=tab]')) {
      const { width, height } = control.getBoundingClientRect();
      if (width > 0 && Math.min(width, height) < 43.9) faults.push(`small: ${control.ariaLabel}`);
    }
    for (const text of document.querySelectorAll('[dir=auto]')) {
      const { left, right, width } = text.getBoundingClientRect();
      const overflows = left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
      if (width > 0 && overflows && !text.closest('[aria-hidden=true]')) faults.push(`cut off: ${text.textContent}`);
    }
    return faults;
  });
}

/** How much of the body in front lies under its foot with no cue to say so. */
export function unannouncedOverflow(page: Page): Promise<number> {
  return page.getByRole('main').evaluateAll((screens) => {
    const body = screens.at(-1)?.querySelector('[data-testid=body]');
    if (!body || body.querySelector('[data-testid=cue-target]')) return 0;
    return Math.max(
      0,
      body.firstElementChild!.lastElementChild!.getBoundingClientRect().bottom -
        body.getBoundingClientRect().bottom -
        1,
    );
  });
}

/** Controls in sight that a tap would miss, or that lie under a lasting toast, the status bar or the home bar. */
export function touchFaults(page: Page, safeArea = INSETS): Promise<string[]> {
  return page.evaluate((insets) => {
    /** What its scrolling and clipping ancestors, and their cue for more below, leave of an element. */
    function partInSight(element: Element) {
      let { left, top, right, bottom } = element.getBoundingClientRect();
      let scrolls = false;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        if (getComputedStyle(outer).overflowY === 'visible') continue;
        const clip = outer.getBoundingClientRect();
        [left, top] = [Math.max(left, clip.left), Math.max(top, clip.top)];
        [right, bottom] = [Math.min(right, clip.right), Math.min(bottom, clip.bottom)];
        const cue = outer.querySelector(':scope > * > [data-testid=cue-target]');
        if (cue && cue !== element) bottom = Math.min(bottom, cue.getBoundingClientRect().top);
        scrolls ||= getComputedStyle(outer).overflowY !== 'hidden' && outer.scrollHeight > outer.clientHeight;
      }
      return { left, top, bottom, width: right - left, height: bottom - top, scrolls };
    }

    const faults: string[] = [];
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const failures = [...document.querySelectorAll('[data-testid=failure-toast]')];
    const clearFrom = Math.max(insets.top, ...failures.map((toast) => toast.getBoundingClientRect().bottom));
    for (const control of front.querySelectorAll('[role=button], [role=link], [role=tab]')) {
      const { left, top, bottom, width, height, scrolls } = partInSight(control);
      if (Math.min(width, height) < 22 || control.closest('[aria-hidden=true], [aria-disabled=true]')) continue;
      const hitsIt = ([x, y]: number[]) =>
        control.contains(document.elementFromPoint(left + x * width, top + y * height));
      const centreAndSides = [
        [0.5, 0.5],
        [0.1, 0.5],
        [0.9, 0.5],
        [0.5, 0.1],
        [0.5, 0.9],
      ];
      if (!centreAndSides.every(hitsIt)) faults.push(`missed: ${control.ariaLabel}`);
      const underHomeBar = !scrolls && bottom > innerHeight - insets.bottom + 0.5;
      if (top < clearFrom - 0.5 || underHomeBar) faults.push(`covered: ${control.ariaLabel}`);
    }
    return faults;
  }, safeArea);
}
