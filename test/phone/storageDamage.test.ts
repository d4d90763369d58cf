import * as fc from 'fast-check';
import { loadHistory } from '../../src/stores';
import { parseJson } from '../../src/stores/storage/brokenJson';
import { SESSIONS } from '../../src/stores/storage/formats';
import { history, session } from '../support/sessions';
import { storage } from './support/fakeStorage';

async function afterLoading(text: string): Promise<object[]> {
  storage.values.set('sessions', text);
  await loadHistory();
  return storage.parsed('sessions');
}

test('500 sessions with the last 20 characters cut off leave 499', async () => {
  expect(await afterLoading(JSON.stringify(history(500)).slice(0, -20))).toEqual(history(500).slice(0, -1));
});

test('a brace in the last number of a session does not shorten that number', async () => {
  const { durationSec, ...rest } = session();
  expect(await afterLoading(JSON.stringify([{ ...rest, durationSec }]).replace('58.4', '58}.4'))).toEqual([]);
});

test('a session inside a field of a broken one does not become a row', async () => {
  const text = JSON.stringify([{ ...session(), earlier: session({ id: 'nested' }) }]);
  expect(await afterLoading(text.replace('"id"', '"id'))).toEqual([]);
});

test.each([
  ['unclosed braces', (count: number) => '{"'.repeat(count)],
  ['unclosed objects', (count: number) => '{"a":1,'.repeat(count)],
  ['unclosed fields', (count: number) => '{"a":'.repeat(count)],
  ['closed objects, one inside the other', (count: number) => '{"a":['.repeat(count) + ']}'.repeat(count)],
])('thousands of %s after the sessions cost work in proportion to their number', async (_, junk) => {
  const text = `${JSON.stringify(history(3)).slice(0, -1)},${junk(2000)}`;
  const searches = jest.spyOn(RegExp.prototype, 'exec');
  const parses = jest.spyOn(JSON, 'parse');
  const { value } = SESSIONS.salvage(text);
  const work = parses.mock.calls.reduce((sum, [parsed]) => sum + parsed.length, searches.mock.calls.length);
  searches.mockRestore();
  parses.mockRestore();
  expect(value).toEqual(history(3));
  expect(work).toBeLessThan(3 * text.length);
});

const figuresOf = (entry: object) => JSON.stringify(entry, Object.keys(session()));

describe('one fault anywhere in the stored text', () => {
  const syntax = fc.constantFrom(...'{}[]",:\\.0159e- x');
  const unknownFields = fc.oneof(
    fc.constant({}),
    fc.record({ note: fc.string({ unit: syntax }) }),
    fc.record({
      nested: fc.record({ list: fc.array(fc.record({ note: fc.string({ unit: syntax }) }), { maxLength: 2 }) }),
    }),
    fc.constant({ note: JSON.stringify(session({ id: 'quoted' })) }),
  );
  const fault = fc.record({
    kind: fc.constantFrom('cut', 'change', 'insert', 'remove'),
    character: syntax,
    place: fc.noBias(fc.nat()),
    // Most characters are letters and digits, so half of the faults are aimed at the others.
    onSyntax: fc.boolean(),
  });

  test('keeps every session that is still whole, and guesses no number', async () => {
    const property = fc.asyncProperty(
      fc.array(unknownFields, { minLength: 1, maxLength: 4 }),
      fault,
      async (extras, { kind, character, place, onSyntax }) => {
        const sessions = history(extras.length).map((base, index) =>
          index % 2 ? { ...extras[index], ...base } : { ...base, ...extras[index] },
        );
        const text = JSON.stringify(sessions);
        const places = [...text.matchAll(onSyntax ? /[{}[\]",:\\]/g : /./g)].map(({ index }) => index);
        const at = places[place % places.length];
        const tail = {
          cut: '',
          change: character + text.slice(at + 1),
          insert: character + text.slice(at),
          remove: text.slice(at + 1),
        };
        const damaged = text.slice(0, at) + tail[kind];

        const kept = await afterLoading(damaged);
        const whole = sessions.filter((original) => damaged.includes(JSON.stringify(original)));
        expect(kept).toEqual(expect.arrayContaining(whole));

        // A fault that leaves valid JSON, such as another digit, cannot be seen. No other may change a figure.
        const written = parseJson(damaged);
        const sources = (Array.isArray(written) ? written : sessions).map(figuresOf);
        expect(sources).toEqual(expect.arrayContaining(kept.map(figuresOf)));
        expect(new Set(kept.map(figuresOf)).size).toBe(kept.length);
      },
    );
    await fc.assert(property, { seed: 8, numRuns: 1500 });
  });
});
