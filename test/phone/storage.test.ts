import * as fc from 'fast-check';
import {
  deleteSession,
  loadHistory,
  loadPreferences,
  rememberMicPrompt,
  saveRange,
  saveSession,
  useHistoryStore,
  useNoticeStore,
  usePreferencesStore,
} from '../../src/stores';
import formatOne from '../fixtures/format-1.json';
import { history, session, settings } from '../support/sessions';
import { storage } from './support/fakeStorage';
import { forgetState } from './support/stores';

const UNREADABLE = 'Some saved data could not be read';
const shownIds = () => useHistoryStore.getState().sessions.map(({ id }) => id);
const load = () => Promise.all([loadPreferences(), loadHistory()]);

let notices: string[] = [];
useNoticeStore.subscribe((now, before) =>
  notices.push(...now.notices.filter((notice) => !before.notices.includes(notice)).map(({ text }) => text)),
);
beforeEach(() => {
  forgetState();
  notices = [];
});

test('format 1 opens whole and is left unchanged', async () => {
  for (const [key, text] of Object.entries(formatOne)) storage.values.set(key, text);
  await load();
  expect(useHistoryStore.getState().sessions).toEqual(JSON.parse(formatOne.sessions));
  expect(usePreferencesStore.getState()).toMatchObject({ range: { lowHz: 165, highHz: 255 }, micPromptShown: true });
  expect(Object.fromEntries(storage.values)).toEqual(formatOne);
  expect(notices).toEqual([]);
});

test('a first launch has the range 145–200, and stores nothing', async () => {
  await load();
  expect(usePreferencesStore.getState().range).toEqual({ lowHz: 145, highHz: 200 });
  expect(storage.values.size).toBe(0);
});

test.each([
  null,
  7,
  {},
  session({ medianHz: NaN }),
  session({ p10Hz: 0 }),
  session({ inRangePct: 101 }),
  session({ createdAt: 'soon' }),
])('one broken session among 500 leaves 499, with one toast (case %#)', async (broken) => {
  storage.put(
    'sessions',
    history(500).map((kept, index) => (index === 250 ? broken : kept)),
  );
  await load();
  await load();
  expect(shownIds()).toHaveLength(499);
  expect(storage.sessionIds()).toEqual(shownIds());
  expect(notices).toEqual([UNREADABLE]);
});

test.each(['[{"medianHz":171.25,', '{}', 'null', ''])(
  '`sessions` holding %j is reset, and the settings stay',
  async (text) => {
    storage.values.set('sessions', text);
    storage.put('settings', settings(85, 155));
    await load();
    expect(storage.parsed('sessions')).toEqual([]);
    expect(usePreferencesStore.getState().range).toEqual({ lowHz: 85, highHz: 155 });
    expect(notices).toEqual([UNREADABLE]);
    expect(jest.mocked(console.warn).mock.calls).toEqual([['Dropped invalid data from "sessions"']]);
  },
);

test.each([
  settings(45, 150),
  settings(100, 505),
  settings(145, 150),
  settings(101, 200),
  settings(200, 100),
  [],
  'text',
])('`settings` holding %j is reset, and the sessions stay', async (invalid) => {
  storage.put('settings', invalid);
  storage.put('sessions', history(2));
  await load();
  expect(storage.parsed('settings')).toEqual({ ...settings(145, 200), micPromptShown: false });
  expect(shownIds()).toEqual(['s0', 's1']);
  expect(notices).toEqual([UNREADABLE]);
});

test('what can be salvaged is shown even when it cannot be written back', async () => {
  storage.put('sessions', [...history(2), 'broken']);
  storage.failing.write = true;
  await load();
  expect(shownIds()).toEqual(['s0', 's1']);
});

test('writes after a failed read at launch keep the earlier history and range', async () => {
  storage.put('sessions', history(2));
  storage.put('settings', { ...settings(85, 155), micPromptShown: false });
  storage.failing.read = true;
  await load();
  expect(await saveSession(session())).toBe(false);
  storage.failing.read = false;
  await saveSession(session());
  await rememberMicPrompt();
  expect(shownIds()).toEqual(['s0', 's1', 'session']);
  expect(storage.parsed('settings')).toEqual(settings(85, 155));
});

test('a save before loading ends loses nothing', async () => {
  storage.put('sessions', history(2));
  let finishLoading = () => {};
  storage.delay = new Promise((resolve) => (finishLoading = resolve));
  const both = Promise.all([loadHistory(), saveSession(session())]);
  finishLoading();
  await both;
  expect(shownIds()).toEqual(['s0', 's1', 'session']);
  expect(storage.sessionIds()).toEqual(shownIds());
});

test('any burst of saves, deletes and loads ends as if they had come one by one', async () => {
  const pool = history(4);
  const step = fc.record({ kind: fc.constantFrom('save', 'delete', 'load'), target: fc.constantFrom(...pool) });
  const property = fc.asyncProperty(fc.array(step, { minLength: 1 }), async (steps) => {
    storage.put('sessions', pool.slice(0, 2));
    const expected = new Set(['s0', 's1']);
    await Promise.all(
      steps.map(({ kind, target }) => {
        if (kind === 'load') return loadHistory();
        expected[kind === 'save' ? 'add' : 'delete'](target.id);
        return kind === 'save' ? saveSession(target) : deleteSession(target.id);
      }),
    );
    expect(storage.sessionIds()).toEqual([...expected].sort());
    expect(shownIds()).toEqual(storage.sessionIds());
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('a failed write changes neither storage nor memory', async () => {
  storage.put('sessions', history(1));
  await load();
  storage.failing.write = true;
  const outcomes = await Promise.all([
    saveSession(session()),
    deleteSession('s0'),
    saveRange({ lowHz: 85, highHz: 155 }),
  ]);
  expect(outcomes).toEqual([false, false, false]);
  expect([shownIds(), storage.sessionIds()]).toEqual([['s0'], ['s0']]);
  expect(usePreferencesStore.getState().range).toEqual({ lowHz: 145, highHz: 200 });
});

test.each(['2030-01-01T00:00:00.000Z', '2001-01-01T00:00:00.000Z'])(
  'the 501st save, dated %s, is kept and the oldest other goes',
  async (createdAt) => {
    storage.put('sessions', history(500).reverse());
    await saveSession(session({ createdAt }));
    const ids = storage.sessionIds();
    expect(ids).toHaveLength(500);
    expect(ids).toContain('session');
    expect(ids).not.toContain('s0');
  },
);
