import * as fc from 'fast-check';
import { createLiveMonitor, type Phrase, semitonesBetween } from '../../src/pitch';
import { framesOf, repeat } from '../support/frames';
import { watchLive } from '../support/liveWatch';
import { concat, mix, silence, tone, voice, whiteNoise } from '../support/signals';
import { sentences, wobbling } from '../support/spokenSounds';

type Script = (number | null)[];

const quiet = (ms: number): Script => repeat(null, ms / 10);
const hum = (hz: number, ms: number): Script => Array.from({ length: ms / 10 }, (_, at) => wobbling(hz, 60)(at / 100));

/** Falls through four semitones, with `hz` in the middle. */
const word = (hz: number, ms: number): Script =>
  Array.from({ length: ms / 10 }, (_, at) => hz * 2 ** ((2 - (40 * at) / ms) / 12));

const words = (hz: number, count: number, gapMs = 100): Script =>
  Array.from({ length: count }, () => [...word(hz, 300), ...quiet(gapMs)]).flat();

/** The phrases on the trace after each frame. */
function watch(script: Script): (readonly Phrase[])[] {
  const monitor = createLiveMonitor();
  return framesOf(script).map((frame) => {
    monitor.add(frame);
    return monitor.snapshot().phrases;
  });
}

const lastPhrases = (script: Script) => watch(script).map((phrases) => phrases.at(-1));

/** Each phrase as it was left, after a closing pause. */
function phrasesIn(script: Script): Phrase[] {
  const reports = watch([...script, ...quiet(400)]).flat();
  return [...new Map(reports.map((phrase) => [phrase.startMs, phrase])).values()];
}

function expectPitches(phrases: readonly (Phrase | undefined)[], pitchesHz: number[]): void {
  const isNear = (hz: number, wantedHz: number) => Math.abs(semitonesBetween(wantedHz, hz)) < 0.5;
  const found = phrases.map((phrase, at) =>
    phrase && isNear(phrase.medianHz, pitchesHz[at]) ? pitchesHz[at] : phrase,
  );
  expect(found).toEqual(pitchesHz);
}

const tens = (min: number, max: number) => fc.integer({ min: min / 10, max: max / 10 }).map((count) => 10 * count);
const anyHz = fc.integer({ min: 80, max: 380 });
const QUICK = { seed: 1, numRuns: 40 };

test('in a word drill, each word has its pitch from the pause after it until the next word is over', () => {
  const drill = fc.array(fc.tuple(anyHz, tens(100, 1200), tens(400, 10_000)), { minLength: 2, maxLength: 4 });
  const property = fc.property(drill, (turns) => {
    const shown = lastPhrases(turns.flatMap(([hz, wordMs, pauseMs]) => [...word(hz, wordMs), ...quiet(pauseMs)]));
    let frame = 0;
    turns.forEach(([hz, wordMs, pauseMs], turn) => {
      const nextWordMs = turns[turn + 1]?.[1] ?? 0;
      const standing = shown.slice(frame + wordMs / 10 + 39, frame + (wordMs + pauseMs + nextWordMs) / 10);
      expectPitches([...new Set(standing)], [hz]);
      frame += (wordMs + pauseMs) / 10;
    });
  });
  fc.assert(property, QUICK);
});

test('a phrase has its median, and not its mean', () => {
  expectPitches(phrasesIn([...hum(150, 600), ...quiet(200), ...hum(300, 400)]), [150]);
});

test('talk without a pause is cut at the first gap after 2.5 s, or after 5 s without one', () => {
  const lengthsMs = (script: Script) => phrasesIn(script).map(({ startMs, endMs }) => endMs - startMs);
  expect(lengthsMs(words(160, 21))).toEqual([2650, 2650, 2650]);
  expect(lengthsMs(words(160, 25, 0))).toEqual([5000, 2440]);
});

test('the last word of a long sentence belongs to it, and is not left as the figure', () => {
  expectPitches(phrasesIn([...words(200, 7), ...word(140, 300)]), [200]);
});

describe('a held note', () => {
  test('has its figure after little more than a second, and follows a drift while it lasts', () => {
    const shown = lastPhrases([...hum(196, 2000), ...hum(207, 6000)]);
    expectPitches([shown[105], shown.at(-1)], [196, 207]);
  });

  test('is mixed with neither the words before it nor those after it, with or without a gap', () => {
    const steps = fc.constantFrom(-7, -4, 4, 7);
    const counts = fc.integer({ min: 1, max: 5 });
    const property = fc.property(
      anyHz,
      steps,
      tens(1200, 12_000),
      tens(0, 500),
      counts,
      (hz, step, ms, gapMs, count) => {
        const spokenHz = hz * 2 ** (step / 12);
        const speech = [...words(spokenHz, count - 1), ...word(spokenHz, 400)];
        const script = [...speech, ...quiet(gapMs), ...hum(hz, ms), ...quiet(gapMs), ...speech];
        expectPitches(phrasesIn(script), [spokenHz, hz, spokenHz]);
      },
    );
    fc.assert(property, QUICK);
  });

  test('keeps its slides in and out', () => {
    expectPitches(phrasesIn([...word(160, 200), ...hum(200, 3000), ...word(160, 200)]), [200]);
  });

  test('of 196 Hz gives way to speech at 160 Hz by the end of the first sentence', () => {
    const sights = watchLive(concat(voice(wobbling(196), 5), sentences(160, 1), silence(0.4)));
    const [note, sentence] = sights.at(-1)!.phrases;
    expectPitches([note], [196]);
    expect(Math.abs(sentence.medianHz - 160)).toBeLessThan(15);
  });
});

test.each([90, 140, 220, 400])('at %i Hz, clicks and knocks are no phrase, and a word of 100 ms is one', (hz) => {
  const knock = (decayMs: number) => tone(hz, 0.5, -9).map((sample, at) => sample * Math.exp(-at / 16 / decayMs));
  const sound = concat(silence(0.5), ...[2, 10, 25, 50].map(knock), silence(0.5), voice(hz, 0.1), silence(0.6));
  const { phrases } = watchLive(mix(sound, whiteNoise(4, -60))).at(-1)!;
  expect(phrases.map(({ startMs }) => startMs > 3000)).toEqual([true]);
  expectPitches(phrases, [hz]);
});

test('the monitor holds only the phrases on the trace, and Stop ends the one under way', () => {
  const monitor = createLiveMonitor();
  framesOf([...words(160, 30, 700), ...word(220, 300)]).forEach(monitor.add);
  monitor.finish();
  expectPitches(monitor.snapshot().phrases, [...Array(8).fill(160), 220]);
});
