import { createVoicedCounter } from '../../../src/pitch';
import { motor } from '../../support/backgrounds';
import { framesOf, repeat } from '../../support/frames';
import { amplified } from '../../support/levels';
import { concat, mix, silence } from '../../support/signals';
import { glidingWords, sentences } from '../../support/spokenSounds';
import { summarize, trackAll } from '../detector/support';

function countAfterEach(frames: ReturnType<typeof framesOf>): number[] {
  const counter = createVoicedCounter();
  return frames.map((frame) => {
    counter.add(frame);
    return counter.wholeSeconds();
  });
}

test('it counts whole seconds of voiced frames, however long the reading', () => {
  expect(countAfterEach(framesOf([...repeat(150, 199), ...repeat(null, 500)])).at(-1)).toBe(1);
  expect(countAfterEach(framesOf(repeat(150, 4000))).at(-1)).toBe(40);
});

test.each([
  ['words', glidingWords(170, 6)],
  ['sentences', sentences(110, 6)],
])('there is a result from the moment that it reaches 3 s of %s', (_, speech) => {
  const frames = trackAll(speech);
  const reached = countAfterEach(frames).indexOf(3) + 1;
  for (const later of [0, 1, 5, 20]) expect(summarize(frames.slice(0, reached + later))).not.toBeNull();
});

test('it lets go of a motor that ran before the speaker started', () => {
  const frames = trackAll(mix(concat(silence(5), sentences(200, 8)), motor(113, 16)(20)));
  const counts = countAfterEach(frames);
  expect(counts[490]).toBe(4);
  expect(counts.at(-1)).toBe(Math.floor(summarize(frames)!.voicedSec));
});

test('it lets go of a faint talker who had the first minute to themselves', () => {
  const frames = trackAll(amplified(sentences(110, 60), -35), sentences(200, 12), silence(0.3));
  const counts = countAfterEach(frames);
  expect(counts[6000]).toBeGreaterThan(30);
  expect(counts.at(-1)).toBeLessThan(12);
  expect(counts.at(-1)).toBe(Math.floor(summarize(frames)!.voicedSec));
});
