import { VERDICT_WORDS } from '../test/support/verdictWords';
import { expect, test } from './support/app';
import { axeViolations, layoutFaults, touchFaults, unannouncedOverflow, wordsOnPage } from './support/audit';
import { type Device, SCREENS } from './support/browser';
import { TOUR } from './support/tour';

const DEVICES: Record<string, Device> = {
  light: SCREENS.android,
  dark: { dark: true, width: 320, height: 640 },
  'large-text': { width: 320, height: 640, textScale: 2 },
};
const ANIMATION_MS = 700;

for (const [deviceName, device] of Object.entries(DEVICES)) {
  for (const [legName, { scene, walk }] of Object.entries(TOUR)) {
    test(`${legName}, ${deviceName}: every state has the scope line, no verdict and no fault of touch or access`, async ({
      openApp,
    }) => {
      const page = await openApp({ ...scene(), ...device });
      await walk(page, async (state) => {
        await page.waitForTimeout(ANIMATION_MS);
        await page.screenshot({ path: `test-results/screens/${deviceName}/${state}.png` });

        // Under a sheet or a dialog, the screen is out of a screen reader's reach but still in sight.
        const inFront = page.locator('[role=main]:not([aria-hidden=true] [aria-hidden=true] *)');
        const covered = (await page.getByRole('dialog').count()) > 0;
        const scopeLine = (covered ? inFront : page.getByRole('main')).getByText(
          'Measures pitch only. Not a medical or therapy tool.',
        );
        await expect.soft(scopeLine.filter({ visible: true }).last(), state).toBeVisible();
        expect.soft((await wordsOnPage(page)).match(VERDICT_WORDS), state).toBeNull();
        expect.soft(await layoutFaults(page), state).toEqual([]);
        expect.soft(await touchFaults(page, device.insets), state).toEqual([]);
        expect.soft(await unannouncedOverflow(page), state).toBe(0);
        expect.soft(await axeViolations(page), state).toEqual([]);
      });
    });
  }
}
