import { createPitchTracker, differNoticeably, extentOf, traceOf } from '../../src/pitch';
import type { PitchFrame } from '../../src/types';
import { framesOf, repeat } from '../support/frames';
import { watchLive } from '../support/liveWatch';
import { session } from '../support/sessions';
import { concat, silence } from '../support/signals';
import { sentences } from '../support/spokenSounds';

test("a reading's voiced frames give the phrases and the line that Live showed", () => {
  const sound = concat(sentences(120, 4), silence(0.6));
  const frames: PitchFrame[] = [];
  createPitchTracker((frame) => frames.push(frame)).push(sound);
  const whole = traceOf(frames.filter(({ voiced }) => voiced));
  const live = watchLive(sound).at(-1)!;

  expect(whole.phrases.length).toBeGreaterThan(1);
  expect(whole.phrases).toEqual(live.phrases);
  const pitchByTime = ({ strokes }: typeof whole) =>
    new Map(strokes.flatMap(({ startMs, hz }) => hz.map((pitch, at) => [startMs + 10 * at, pitch] as const)));
  expect(pitchByTime(whole)).toEqual(pitchByTime(live));
});

test('a tone of three minutes is one bar from end to end', () => {
  expect(traceOf(framesOf(repeat(220, 18_000), 0)).phrases).toEqual([{ startMs: 40, endMs: 179_990, medianHz: 220 }]);
});

test("a picture's extent holds a hum of 2% of the reading, and not a squeak", () => {
  const pitches = [...repeat(100, 200), ...repeat(200, 10_000), ...repeat(480, 20)];
  expect(extentOf(framesOf(pitches))).toEqual({ lowHz: 100, highHz: 200 });
});

test.each([
  ['medianHz', 174, 176],
  ['p10Hz', 137, 136],
  ['p90Hz', 221, 223],
  ['spreadSemitones', 7.9, 8],
  ['inRangePct', 60, 59],
  ['voicedSec', 34, 35],
])('a change of %s to %d is not worth a question, and one to %d is', (figure, slight, noticeable) => {
  const differs = (value: number) => differNoticeably(session(), session({ [figure]: value }));
  expect([differs(slight), differs(noticeable)]).toEqual([false, true]);
});
