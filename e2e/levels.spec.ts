import { concat, silence } from '../test/support/signals';
import { glidingWords } from '../test/support/spokenSounds';
import { expect, figure, readToResult, test } from './support/app';

test('one reading played into the microphone at −20 and at −50 dBFS shows the same median', async ({ openApp }) => {
  const [loud, faint] = await Promise.all(
    [-20, -50].map(async (dbfs) => {
      // The file starts playing a moment before the app listens.
      const sound = concat(silence(1), glidingWords(170, 6, dbfs));
      const page = await openApp({ sound });
      await readToResult(page, 'Time', Math.ceil(sound.length / 16000) + 1);
      return (await figure(page, 'Median pitch'))[0];
    }),
  );
  expect(Math.abs(loud - 170)).toBeLessThan(20);
  expect(Math.abs(faint - loud)).toBeLessThanOrEqual(1);
});
