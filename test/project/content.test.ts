import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import * as content from '../../src/content';
import { VERDICT_WORDS } from '../support/verdictWords';

const { GUIDE, GUIDE_PARTS, GUIDE_SECTIONS, PASSAGE, SCOPE } = content;

/** Every string in a value, and the source of every function that builds one. */
function stringsIn(value: unknown): string[] {
  if (typeof value === 'object' && value) return Object.values(value).flatMap(stringsIn);
  return [String(value)];
}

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
