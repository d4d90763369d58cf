import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as content from '../../src/content';
import { FIRST_RANGE, HOP_MS, TRACE_MS, WINDOW_MS } from '../../src/pitch';
import { VERDICT_WORDS } from '../support/verdictWords';

const { GUIDE, GUIDE_PARTS, GUIDE_SECTIONS, PASSAGE, SCOPE } = content;

/** Every string in a value, and the source of every function that builds one. */
function stringsIn(value: unknown): string[] {
  if (typeof value === 'object' && value) return Object.values(value).flatMap(stringsIn);
  return [String(value)];
}

const textOf = (topic: keyof typeof GUIDE_SECTIONS) => stringsIn(GUIDE_SECTIONS[topic]).join(' ');

test('the passage is the text that its id stands for', () => {
  // Other words make old readings incomparable. Give them a new id, and add a line here.
  const pinned: Record<string, string> = {
    'river-lane-1': '3d93b58c69c11ad305d754f84a33f3494fdc0496fba1eacfe80a819f94712e2a',
  };
  expect(createHash('sha256').update(PASSAGE.text).digest('hex')).toBe(pinned[PASSAGE.id]);
});

test('the passage is about 150 words, with two questions', () => {
  expect(Math.abs(PASSAGE.text.split(/\s+/).length - 150)).toBeLessThan(10);
  expect(PASSAGE.text.match(/\?/g)).toHaveLength(2);
});

test('no text labels or grades a voice, outside the statements of what the app does not do', () => {
  const rest = {
    ...content,
    NOTICES: Object.values(content.NOTICES).map(({ text }) => text),
    GUIDE: { ...GUIDE, doesNotMeasure: null },
    GUIDE_SECTIONS: { ...GUIDE_SECTIONS, scope: null, medical: null },
  };
  expect(stringsIn(rest).join('\n').match(VERDICT_WORDS)).toBeNull();
  expect(stringsIn(GUIDE_SECTIONS.scope).join().match(VERDICT_WORDS)).toEqual(['health', 'gender', 'age', 'score']);
});

test('the Guide shows each of its sections once', () => {
  expect(GUIDE_PARTS.flatMap(({ topics }) => topics).sort()).toEqual(Object.keys(GUIDE_SECTIONS).sort());
});

test.each(['README.md', 'PRIVACY.md', 'package.json'])('%s opens with the scope line', (file) => {
  expect(readFileSync(file, 'utf8').slice(0, 500)).toContain(SCOPE.line);
});

test('the Guide explains the sharp sign, percentiles, the line on Live, the distance and the method', () => {
  expect(textOf('hertz')).toMatch(/# means “sharp”/);
  expect(textOf('percentiles')).toMatch(/10th percentile/);
  expect(textOf('live')).toMatch(
    new RegExp(`last ${TRACE_MS / 1000} seconds.*A phrase is.*${content.LIVE.lastPhrase}`),
  );
  expect(textOf('timeInRange')).toContain(`starting range of ${content.formatRange(FIRST_RANGE)}`);
  expect(textOf('tips')).toMatch(/\d+ cm.*warm up, do it before you tap Start/);
  expect(textOf('method')).toContain(`every ${HOP_MS} ms, in ${WINDOW_MS} ms windows`);
});

test("the Guide explains both kinds of spread, Result's picture and the words on Progress", () => {
  expect(textOf('spread')).toMatch(/small spread.*sounds level.*large one/);
  expect(textOf('overTime')).toMatch(/whole reading.*drawn faintly.*never saved/);
  expect(textOf('progress')).toMatch(/“Mostly”.*“Short”.*“Cut off”/);
});

test('the app is spelled the American way', () => {
  const british =
    /analys(e|ing)|practis|(gn|m|n|ri)is(ed|ing|ation)\b|colour|behaviour|centre|metre|grey|(label|cancel)l/gi;
  expect(stringsIn(content).join('\n').match(british)).toBeNull();
});

test('the Guide says that the app measures only pitch, and is no medical device', () => {
  expect(stringsIn(GUIDE_SECTIONS.scope).join()).toContain('the only part this app measures');
  expect(stringsIn(GUIDE_SECTIONS.medical).join()).toMatch(/practice log.*not a medical device.*not diagnose, treat/);
});

test('Tips opens with its tips', () => {
  expect([...GUIDE_SECTIONS.tips.paragraphs, ...GUIDE_SECTIONS.tips.points!][0]).toBe('Use the same quiet room.');
});

test('a reading is done, a result is shown and a session is saved; and sound is never "dropped"', () => {
  const mixedUp = /saved? (\w+ )?readings?|(delete|discard)\w* (\w+ )?readings?|saved results?|\bdropped/gi;
  expect(stringsIn(content).join('\n').match(mixedUp)).toBeNull();
});

test('no line of running text can end inside a figure', () => {
  expect(content.keepFiguresWhole('P10–P90 is 140–170 Hz, or 3.4 semitones in 5 sessions')).toBe(
    'P10–\u2060P90 is 140–\u2060170\u00a0Hz, or 3.4\u00a0semitones in 5 sessions',
  );
});

test('voiced time never looks longer than the duration that holds it', () => {
  const property = fc.property(fc.integer({ min: 300, max: 18_000 }), fc.nat(100), (voicedFrames, otherFrames) => {
    const [minutes, seconds] = content
      .formatClock((voicedFrames + otherFrames) / 100)
      .split(':')
      .map(Number);
    expect(parseFloat(content.formatSeconds(voicedFrames / 100))).toBeLessThanOrEqual(60 * minutes + seconds);
  });
  fc.assert(property, { seed: 1 });
});
