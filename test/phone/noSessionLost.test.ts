import * as fc from 'fast-check';
import { NEW_HISTORY_QUESTION } from '../../src/content';
import {
  confirmAndDelete,
  confirmDiscard,
  isBeingSaved,
  loadHistory,
  loadPreferences,
  saveRange,
  saveSession,
  useChangesStore,
  useHistoryStore,
  useOverlayStore,
} from '../../src/stores';
import type { Session } from '../../src/types';
import { history, session } from '../support/sessions';
import { storage } from './support/fakeStorage';
import { forgetState } from './support/stores';

const LIMIT = 500;

const FAULTS = {
  stall: () => storage.stall(),
  wake: () => storage.wake(),
  slow: () => (storage.callMs = 2500),
  quick: () => (storage.callMs = 0),
  readsThrow: () => (storage.failing.read = true),
  readsWork: () => (storage.failing.read = false),
  writesThrow: () => (storage.failing.write = true),
  writesWork: () => (storage.failing.write = false),
};

const idsOf = (sessions: readonly Session[]): string[] => sessions.map(({ id }) => id);
const unsaved = (): Session[] => [...useChangesStore.getState().saves.values()].map((save) => save.session);
const dialog = () => useOverlayStore.getState().pending;

/** Does what each button that reaches storage does, and remembers what was given up. */
function createUser(stored: Session[]) {
  const everMade = [...stored];
  const givenUp = new Set<string>();
  const pick = (sessions: readonly Session[], choice: number) => sessions[choice % sessions.length];
  let askedAbout = '';
  let replaced = false;
  let everRead = false;
  let thrownReads = 0;

  storage.onCall = ({ operation, key, throws }) => {
    if (key !== 'sessions') return;
    if (operation === 'read' && throws) thrownReads++;
    if (operation === 'read' && !throws) everRead = true;
    // Even Replace may cost only a history that could never be read.
    if (operation === 'write' && !throws && replaced && !everRead) idsOf(stored).forEach((id) => givenUp.add(id));
  };

  function askAbout(target: Session | undefined, ask: (target: Session) => Promise<boolean>): void {
    if (!target || dialog()) return;
    askedAbout = target.id;
    void ask(target);
  }

  const taps = {
    save() {
      const id = `new${everMade.length}`;
      everMade.push(session({ id, createdAt: new Date(Date.UTC(2026, 0, 1, everMade.length)).toISOString() }));
      void saveSession(everMade.at(-1)!);
    },
    retry: (choice: number) => unsaved().length > 0 && void saveSession(pick(unsaved(), choice)),
    discard: (choice: number) =>
      askAbout(
        pick(
          unsaved().filter((one) => !isBeingSaved(one)),
          choice,
        ),
        confirmDiscard,
      ),
    delete: (choice: number) => askAbout(pick(useHistoryStore.getState().sessions, choice), confirmAndDelete),
    done: () => void saveRange({ lowHz: 85, highHz: 155 }),
    reload: () => void loadHistory(),
    decline: () => dialog()?.answer(false),
    accept() {
      const { question, answer } = dialog() ?? {};
      if (question === NEW_HISTORY_QUESTION) {
        expect(thrownReads).toBeGreaterThanOrEqual(2);
        replaced = true;
      } else if (question && question.accept !== 'Retry') givenUp.add(askedAbout);
      answer?.(true);
    },
  };

  function expectNothingLost(): void {
    const inStorage = storage.sessionIds();
    const kept = new Set([...inStorage, ...idsOf(unsaved())]);
    const lost = idsOf(everMade).filter((id) => !kept.has(id) && !givenUp.has(id));
    const pushedOut = idsOf(everMade).slice(0, Math.max(0, everMade.length - LIMIT));
    expect(pushedOut).toEqual(expect.arrayContaining(lost));
    expect(new Set(inStorage).size).toBe(inStorage.length);
    expect(inStorage.length).toBeLessThanOrEqual(LIMIT);
  }

  return { taps, expectNothingLost };
}

type Tap = keyof ReturnType<typeof createUser>['taps'];

const fault = fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[]));
const step = fc.record({
  fault: fc.option(fault, { freq: 2 }),
  tap: fc.constantFrom<Tap>(
    'save',
    'retry',
    'retry',
    'discard',
    'delete',
    'done',
    'reload',
    'decline',
    'accept',
    'accept',
  ),
  choice: fc.nat(),
  thenMs: fc.constantFrom(0, 100, 3500, 20_000),
});

test.each([
  { count: 40, numRuns: 250 },
  { count: LIMIT - 1, numRuns: 15 },
])('none of $count sessions, and no result, is lost to any mix of taps and faults', async ({ count, numRuns }) => {
  const property = fc.asyncProperty(
    fault,
    fc.array(step, { minLength: 10, maxLength: 25 }),
    async (atLaunch, steps) => {
      storage.reset();
      forgetState();
      storage.put('sessions', history(count));
      const { taps, expectNothingLost } = createUser(history(count));
      FAULTS[atLaunch]();
      void loadPreferences();
      void loadHistory();

      try {
        for (const { fault, tap, choice, thenMs } of steps) {
          if (fault) FAULTS[fault]();
          taps[tap](choice);
          await jest.advanceTimersByTimeAsync(thenMs);
          expectNothingLost();
        }
      } finally {
        for (const cure of [FAULTS.wake, FAULTS.quick, FAULTS.readsWork, FAULTS.writesWork]) cure();
        await jest.advanceTimersByTimeAsync(10_000);
        taps.decline();
        await jest.advanceTimersByTimeAsync(0);
      }

      expectNothingLost();
      expect(unsaved().filter(isBeingSaved)).toEqual([]);
      expect(idsOf(useHistoryStore.getState().sessions)).toEqual(storage.sessionIds());
    },
  );
  await fc.assert(property, { seed: 21, numRuns });
});
