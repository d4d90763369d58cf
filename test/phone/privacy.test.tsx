import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { glidingWords } from '../support/spokenSounds';
import { launch, openTab, play, read, sessionRows, startReading, tap } from './support/app';
import { storage } from './support/fakeStorage';

setFlagsFromString('--expose-gc');
const collectGarbage = runInNewContext('gc');

function bytesInBuffers(): number {
  // The second collection waits for the first one's buffers to be freed.
  collectGarbage();
  collectGarbage();
  return process.memoryUsage().arrayBuffers;
}

test('check 12: using every tab reaches for no network, logs no sound, and stores only a few numbers', async () => {
  const network = jest.fn();
  for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) Object.defineProperty(global, name, { value: network });
  const speech = glidingWords(170, 6);

  await launch();
  await tap('Start');
  await play(speech.subarray(0, 16000));
  await read(speech);
  await tap('Save');
  expect(sessionRows()).toHaveLength(1);
  await openTab('Guide');

  expect(network).not.toHaveBeenCalled();
  expect(jest.mocked(console.warn).mock.calls.filter((words) => /\S{100}|\d\.\d{3}/.test(words.join(' ')))).toEqual([]);
  expect([...storage.values.keys()].filter((key) => key !== 'settings')).toEqual(['sessions']);
  expect([...storage.values.values()].join('').length).toBeLessThan(600);
});

test('sound is dropped once it has been measured, and does not pile up in memory', async () => {
  const speech = glidingWords(170, 10);
  await launch();
  await startReading();
  await play(speech);
  const before = bytesInBuffers();
  for (let round = 0; round < 3; round++) await play(speech);
  // Keeping it, even as 16-bit samples, would take three times this.
  expect(bytesInBuffers() - before).toBeLessThan(speech.byteLength / 2);
});
