import {
  deleteSession,
  loadHistory,
  loadPreferences,
  rememberMicPrompt,
  saveRange,
  saveSession,
  useChangesStore,
  useHistoryStore,
  useNoticeStore,
  useOverlayStore,
  usePreferencesStore,
} from '../../src/stores';
import formatOne from '../fixtures/format-1.json';
import releaseOneZero from '../fixtures/release-1.0.0.json';
import releaseOneOne from '../fixtures/release-1.1.0.json';
import releaseOneTwo from '../fixtures/release-1.2.0.json';
import { history, session, settings } from '../support/sessions';
import { storage } from './support/fakeStorage';
import { forgetState } from './support/stores';

const UNREADABLE = 'Some saved data could not be read';
const shownIds = () => useHistoryStore.getState().sessions.map(({ id }) => id);
const load = () => Promise.all([loadPreferences(), loadHistory()]);

const rangeInMemory = () => usePreferencesStore.getState().range;

let notices: string[] = [];
useNoticeStore.subscribe((now) => {
  notices.push(...now.notices.map(({ text }) => text));
  // Taken off at once, so that a second posting shows.
  if (now.notices.length > 0) useNoticeStore.setState({ notices: [] });
});
beforeEach(() => {
  forgetState();
  notices = [];
});

test.each([
  ['format 1', formatOne],
  ['release 1.0.0', releaseOneZero],
  ['release 1.1.0', releaseOneOne],
  ['release 1.2.0', releaseOneTwo],
])('what %s stored opens whole, is left unchanged, and outlasts a save', async (_, fixture) => {
  for (const [key, text] of Object.entries(fixture)) storage.values.set(key, text);
  const sessions = JSON.parse(fixture.sessions);
  const { rangeLowHz: lowHz, rangeHighHz: highHz } = JSON.parse(fixture.settings);
  await load();
  expect(useHistoryStore.getState().sessions).toEqual(sessions);
  expect(usePreferencesStore.getState()).toMatchObject({
    range: { lowHz, highHz },
    rangeChosen: true,
    micPromptShown: true,
  });
  expect(Object.fromEntries(storage.values)).toEqual(fixture);
  expect(notices).toEqual([]);
  await saveSession(session());
  expect(storage.parsed('sessions')).toEqual([session(), ...sessions]);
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
  session({ createdAt: '2026-03-01T12:00:00+99:99' }),
  session({ p10Hz: 400, p90Hz: 100 }),
  session({ medianHz: 139 }),
  session({ medianHz: 216 }),
  session({ rangeLowHz: 200, rangeHighHz: 145 }),
  session({ voicedSec: 90, durationSec: 10 }),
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
  { ...settings(100, 152), rangeChosen: true },
])('the range in %j is reset, and all else stays', async (invalid) => {
  storage.put('settings', invalid);
  storage.put('sessions', history(2));
  await load();
  expect(storage.parsed('settings')).toEqual(settings(145, 200));
  expect(usePreferencesStore.getState().rangeChosen).toBe(false);
  expect(shownIds()).toEqual(['s0', 's1']);
  expect(notices).toEqual([UNREADABLE]);
});

test.each(['[]', '"text"', 'null', '', '{"rangeLowHz":85,"rangeHighHz":155'])(
  '`settings` holding %j is reset',
  async (text) => {
    storage.values.set('settings', text);
    await load();
    expect(storage.parsed('settings')).toEqual({ ...settings(145, 200), micPromptShown: false });
    expect(notices).toEqual([UNREADABLE]);
  },
);

test.each([
  JSON.stringify({ ...settings(85, 155), micPromptShown: 'yes' }),
  JSON.stringify({ ...settings(85, 155), schemaVersion: null }),
  '{"rangeLowHz":85,"rangeHighHz":155}',
  '{"rangeLowHz":85,"rangeHighHz":155,"micPromptShown":tr',
  '{"rangeLowHz":85,"rangeHighHz":155,"micPromptShown":t#ue,"schemaVersion":1}',
])('a valid range stays when `settings` holds %s', async (text) => {
  storage.values.set('settings', text);
  await load();
  await load();
  expect(rangeInMemory()).toEqual({ lowHz: 85, highHz: 155 });
  expect(storage.parsed('settings')).toEqual({ ...settings(85, 155), micPromptShown: expect.any(Boolean) });
  expect(notices).toEqual([UNREADABLE]);
});

test('the first range counts as chosen only once it is saved, and any other range always does', async () => {
  const chosenAfterLaunch = async () => {
    forgetState();
    await load();
    return usePreferencesStore.getState().rangeChosen;
  };
  await rememberMicPrompt();
  expect(await chosenAfterLaunch()).toBe(false);
  await saveRange(null);
  expect(await chosenAfterLaunch()).toBe(true);
  for (const other of [settings(145, 205), settings(140, 200)]) {
    storage.put('settings', other);
    expect(await chosenAfterLaunch()).toBe(true);
  }
});

test.each([0, 1, 2])(
  'sessions that share an id are each their own: deleting number %d leaves the others',
  async (index) => {
    const ids = ['same', 'same', 'same+'];
    storage.put(
      'sessions',
      history(3).map((twin, place) => ({ ...twin, id: ids[place] })),
    );
    await load();
    const shown = useHistoryStore.getState().sessions;
    expect(new Set(shownIds()).size).toBe(3);
    await deleteSession(shown[index].id);
    expect(storage.parsed('sessions')).toEqual(shown.filter((_, place) => place !== index));
  },
);

describe('data from a newer release', () => {
  const extra = { mood: { note: 'calm', tags: [1] } };
  const useEveryWrite = async () => {
    await load();
    await Promise.all([saveSession(session()), deleteSession('s0'), rememberMicPrompt()]);
  };

  test.each([1, 2])(
    'keeps unknown fields and values through every write, at schemaVersion %d',
    async (schemaVersion) => {
      const [first, second, third] = history(3);
      const kept = [
        { ...second, ...extra, endedBy: 'lowBattery' },
        { ...third, endedBy: 'timeLimit' },
      ];
      storage.put('settings', { ...settings(85, 155), ...extra, schemaVersion });
      storage.put('sessions', [first, ...kept]);
      await useEveryWrite();
      expect(rangeInMemory()).toEqual({ lowHz: 85, highHz: 155 });
      await saveRange({ lowHz: 100, highHz: 150 });

      expect(storage.parsed('settings')).toEqual({ ...settings(100, 150), ...extra, schemaVersion, rangeChosen: true });
      expect(storage.parsed('sessions')).toEqual([...kept, session()]);
      expect(useHistoryStore.getState().sessions.map(({ endedBy }) => endedBy)).toEqual([
        undefined,
        'timeLimit',
        undefined,
      ]);
      expect(notices).not.toContain(UNREADABLE);
    },
  );

  test('keeps unknown fields when damage beside them is repaired', async () => {
    storage.put('settings', { ...settings(85, 155), ...extra, micPromptShown: 0 });
    storage.put('sessions', [{ ...session(), ...extra }, 'broken']);
    await load();
    expect([storage.parsed('settings'), ...storage.parsed('sessions')]).toMatchObject([extra, extra]);
  });

  test('keeps what this release cannot read, under a higher schemaVersion', async () => {
    const newerSettings = { ...settings(101, 152), schemaVersion: 2 };
    const newerSession = { id: 'newer', pitch: { median: 170 } };
    storage.put('settings', newerSettings);
    storage.put('sessions', [newerSession, ...history(2)]);
    await useEveryWrite();
    expect(shownIds()).toEqual(['s1', 'session']);
    expect(notices).toContain(UNREADABLE);
    expect(storage.parsed('settings')).toEqual(newerSettings);
    expect(storage.parsed('sessions')).toEqual([newerSession, history(2)[1], session()]);
    await saveRange({ lowHz: 145, highHz: 205 });
    expect(storage.parsed('settings')).toMatchObject({ ...settings(145, 205), schemaVersion: 2 });
  });

  test('refuses to write over sessions that are no longer an array', async () => {
    storage.put('settings', { ...settings(85, 155), schemaVersion: 2 });
    storage.put('sessions', { pages: [history(2)] });
    await useEveryWrite();
    expect(storage.parsed('sessions')).toEqual({ pages: [history(2)] });
    expect(useChangesStore.getState().saves.get('session')).toMatchObject({ failure: 'unreadable' });
  });
});

test('a session needs only the fields of the first release, and no later field can cost it', async () => {
  const [firstRelease] = JSON.parse(formatOne.sessions);
  const later = [{}, { endedBy: null }, { endedBy: 7 }, { endedBy: { by: 'call' } }];
  storage.put(
    'sessions',
    later.map((fields, index) => ({ ...firstRelease, id: `s${index}`, ...fields })),
  );
  await load();
  expect(shownIds()).toEqual(['s0', 's1', 's2', 's3']);
  expect(notices).toEqual([]);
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

test('Done replaces settings that cannot be read, and Allow does not', async () => {
  storage.put('settings', settings(85, 155));
  storage.failing.read = true;
  await load();
  await rememberMicPrompt();
  expect(storage.parsed('settings')).toEqual(settings(85, 155));
  expect(await saveRange({ lowHz: 165, highHz: 255 })).toBe(true);
  expect(storage.parsed('settings')).toMatchObject({ rangeLowHz: 165, rangeHighHz: 255, schemaVersion: 1 });
});

test.each(['at launch', 'during a save that failed', 'just after the answer'])(
  'a new history keeps the sessions that could be read once, %s',
  async (when) => {
    const readsWork = (now: string) => (storage.failing.read = now !== when);
    storage.put('sessions', history(2));
    readsWork('at launch');
    await load();
    readsWork('during a save that failed');
    storage.failing.write = true;
    await saveSession(session({ id: 'other' }));

    storage.failing = { read: true, write: false };
    await saveSession(session());
    const retry = saveSession(session());
    await jest.advanceTimersByTimeAsync(0);
    readsWork('just after the answer');
    useOverlayStore.getState().pending!.answer(true);
    await retry;
    expect(storage.sessionIds()).toEqual(['s0', 's1', 'session']);
  },
);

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
  expect(console.warn).toHaveBeenCalledWith('Could not write "sessions"', expect.any(Error));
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

test('sessions are ordered by their moment, whatever time zone it is written in', async () => {
  storage.put('sessions', [session({ id: 'earlier', createdAt: '2026-03-01T20:00:00+09:00' })]);
  await saveSession(session({ createdAt: '2026-03-01T12:00:00.000Z' }));
  expect(storage.sessionIds()).toEqual(['earlier', 'session']);
});
