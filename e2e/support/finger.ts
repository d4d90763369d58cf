import type { Locator, Page } from '@playwright/test';

export type Point = { x: number; y: number };

/** The app takes a quicker second tap on the same spot for half of a double tap. */
const DELIBERATE_MS = 400;
const SAME_SPOT = 44;

const lastTaps = new WeakMap<Page, Point & { time: number }>();

/** Waits until the control is still and in view. */
export async function centreOf(control: Locator): Promise<Point> {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** The control's centre, once a touch there would be a new one. */
async function aimAt(control: Locator): Promise<Point> {
  const point = await centreOf(control);
  const last = lastTaps.get(control.page());
  if (last && Math.hypot(point.x - last.x, point.y - last.y) < SAME_SPOT) {
    await control.page().waitForTimeout(Math.max(0, last.time + DELIBERATE_MS - Date.now()));
  }
  return point;
}

/** One deliberate tap. */
export async function press(control: Locator): Promise<void> {
  const point = await aimAt(control);
  await control.tap();
  lastTaps.set(control.page(), { ...point, time: Date.now() });
}

/** Puts a finger down on the first point, moves it through the others, runs `beforeLift` and lifts it. */
export async function touch(page: Page, [first, ...rest]: Point[], beforeLift?: () => Promise<unknown>): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [first] });
  for (const point of rest)
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  await beforeLift?.();
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function longPress(control: Locator): Promise<void> {
  await touch(control.page(), [await aimAt(control)], () => control.page().waitForTimeout(900));
}

/** Ends in a flick, unless the finger rests for `restMs` before it lifts. */
export function drag(page: Page, from: Point, by: Point, restMs = 0): Promise<void> {
  const steps = 12;
  const along = (_: unknown, step: number) => ({
    x: from.x + (by.x * step) / steps,
    y: from.y + (by.y * step) / steps,
  });
  return touch(page, Array.from({ length: steps + 1 }, along), () => page.waitForTimeout(restMs));
}

/** Quick taps, 150 ms apart by their own clock however busy the machine is. */
export async function tapQuickly(page: Page, points: Point[]): Promise<void> {
  const devtools = await page.context().newCDPSession(page);
  // A burst of its own, apart from any tap before it.
  await page.waitForTimeout(DELIBERATE_MS);
  const startSec = Date.now() / 1000;
  for (const [index, point] of points.entries()) {
    const timestamp = startSec + 0.15 * index;
    await new Promise((due) => setTimeout(due, timestamp * 1000 - Date.now()));
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  await page.waitForTimeout(DELIBERATE_MS);
}

export async function doubleTap(control: Locator): Promise<void> {
  const { x, y } = await centreOf(control);
  await tapQuickly(control.page(), [
    { x, y },
    { x: x + 4, y: y - 3 },
  ]);
}
