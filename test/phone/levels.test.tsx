import { SPEAKING_DBFS } from '../support/signals';
import { glidingWords } from '../support/spokenSounds';
import { launch, read, tap } from './support/app';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';

const speech = glidingWords(120, 8);

async function savedAt(dbfs: number): Promise<Record<string, number>> {
  microphone.sensitivityDb = dbfs - SPEAKING_DBFS;
  await read(speech);
  await tap('Save');
  const sessions: Record<string, number>[] = storage.parsed('sessions');
  storage.put('sessions', []);
  return sessions[0];
}

test('one reading gives the same result from microphones that deliver it at −14 to −62 dBFS', async () => {
  await launch();
  const usual = await savedAt(-40);
  for (const dbfs of [-14, -26, -54, -62]) {
    const other = await savedAt(dbfs);
    const drift = (figure: string) => Math.abs(other[figure] - usual[figure]);
    for (const figure of ['medianHz', 'p10Hz', 'p90Hz']) expect(drift(figure)).toBeLessThan(0.5);
    expect(drift('spreadSemitones')).toBeLessThan(0.15);
    expect(drift('inRangePct')).toBeLessThanOrEqual(1);
    expect(drift('voicedSec')).toBeLessThan(0.2);
  }
});
