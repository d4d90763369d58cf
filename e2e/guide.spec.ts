import { voice } from '../test/support/signals';
import { expect, openTab, readToResult, screen, tap, test, text, title } from './support/app';

const SECTION_OF_FIGURE = {
  'Median pitch': 'Median',
  'P10–P90': 'P10–P90',
  Spread: 'Spread in semitones',
  'Time in range': 'Time in range',
  'Range used': 'Time in range',
  'Voiced time': 'Voiced and unvoiced',
  Duration: 'Voiced and unvoiced',
  'Measures pitch only': 'What the app does not do',
};

test('every figure on Result leads to its section, and the result is intact on return', async ({ openApp }) => {
  const page = await openApp({ sound: voice(160, 30) });
  await readToResult(page);
  const result = await screen(page).innerText();
  for (const [figure, section] of Object.entries(SECTION_OF_FIGURE)) {
    await page.getByRole('link', { name: new RegExp(`^${figure}`) }).click();
    await expect(title(page, section)).toBeInViewport();
    await expect(title(page, section)).toBeFocused();
    await tap(page, 'Back');
    expect(await screen(page).innerText()).toBe(result);
  }
});

for (const tab of ['Live', 'Read', 'Progress', 'Guide']) {
  test(`the scope line on ${tab} leads to what the app does not do`, async ({ openApp }) => {
    const page = await openApp();
    await openTab(page, tab);
    await page.getByRole('link', { name: /^Measures pitch only/ }).click();
    await expect(title(page, 'What the app does not do')).toBeInViewport();
  });
}

test('the Guide has a drawing of the example voice for each of its six numbers', async ({ openApp }) => {
  const page = await openApp();
  await openTab(page, 'Guide');
  await expect(page.getByRole('img', { name: /^Example voice\. .*\d/ })).toHaveCount(6);
  await expect(text(page, /NaN|undefined/)).toHaveCount(0);
});

test('the app stays phone-shaped in a wide window', async ({ openApp }) => {
  const page = await openApp({ width: 1400, height: 800 });
  expect(await screen(page).boundingBox()).toMatchObject({ x: 460, width: 480 });
});
