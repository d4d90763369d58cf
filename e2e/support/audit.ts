import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { DISCLAIMING_PARTS } from '../../test/support/verdictWords';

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
