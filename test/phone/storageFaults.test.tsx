import { screen } from '@testing-library/react-native';
import { history, settings } from '../support/sessions';
import { voice } from '../support/signals';
import { button, confirm, launch, openTab, RANGE_CHIP, read, sessionRows, tap, wait } from './support/app';
import { storage } from './support/fakeStorage';
import { saidInFull } from './support/speech';
import { toastsAfter } from './support/toasts';

const UNREADABLE = 'Some saved data could not be read';
const NOT_SAVED = 'Could not save. Your result is still here. Tap Retry.';

describe('the message of a failed write', () => {
  beforeEach(async () => {
    storage.put('sessions', history(2));
    await launch();
    storage.failing.write = true;
  });

  const thenSucceed = (name: string) => () => {
    storage.failing.write = false;
    return tap(name);
  };
  const FAILURES = {
    save: () => read(voice(160, 4)).then(() => tap('Save')),
    range: () => tap(RANGE_CHIP).then(() => tap('Done')),
  };

  test.each<[keyof typeof FAILURES, string, () => Promise<unknown>, string[]]>([
    ['save', 'Retry works', thenSucceed('Retry'), ['Saved to Progress']],
    ['save', 'the result is discarded', () => tap('Discard').then(() => confirm('Discard')), []],
    ['save', 'the Guide covers Retry', () => tap(/^Time in range/, 'link'), []],
    ['save', 'a question covers Retry', () => tap('Discard'), []],
    ['save', 'the Range sheet covers Retry', () => tap(/Set your own/), []],
    ['range', 'Done works', thenSucceed('Done'), []],
    ['range', 'the sheet is closed', () => tap('Close without saving').then(() => wait(300)), []],
  ])('lasts for a %s until %s', async (kind, _until, resolve, thenShown) => {
    await FAILURES[kind]();
    expect(await toastsAfter(20_000)).toEqual([expect.stringMatching(/^Could not/)]);
    await resolve();
    expect(await toastsAfter(0)).toEqual(thenShown);
    expect(await toastsAfter(3000)).toEqual([]);
  });

  test('of a save is back when Retry is', async () => {
    await FAILURES.save();
    await tap(/^Time in range/, 'link');
    await tap('Back');
    expect(await toastsAfter(0)).toEqual([NOT_SAVED]);
  });

  test.each([false, true])(
    'names no button when a slow Done fails after the sheet closed (reopened: %s)',
    async (reopened) => {
      storage.stall();
      await FAILURES.range();
      await tap('Close');
      await wait(300);
      if (reopened) await tap(RANGE_CHIP);
      storage.wake();
      expect(await toastsAfter(0)).toEqual(['Could not save the range. It has not changed.']);
      expect(await toastsAfter(7000)).toEqual([]);
    },
  );
});

describe('damage that is found during Save', () => {
  beforeEach(async () => {
    await launch();
    await read(voice(160, 4));
    storage.values.set('sessions', JSON.stringify(history(3)).slice(0, -20));
  });

  test('is shown and said together with the success', async () => {
    await tap('Save');
    expect(await toastsAfter(3000)).toEqual([UNREADABLE, 'Saved to Progress']);
    expect(saidInFull().at(-1)).toBe(`${UNREADABLE}\nSaved to Progress`);
    expect(sessionRows()).toHaveLength(3);
    expect(await toastsAfter(3000)).toEqual([]);
  });

  test('is told beside a failure, which outlasts it', async () => {
    storage.failing.write = true;
    await tap('Save');
    expect(await toastsAfter(0)).toEqual([NOT_SAVED, UNREADABLE]);
    expect(await toastsAfter(7000)).toEqual([NOT_SAVED]);
  });
});

describe('storage that cannot be read at launch', () => {
  const recover = () => (storage.failing.read = false);

  beforeEach(async () => {
    storage.put('settings', settings(85, 155));
    storage.put('sessions', history(1));
    storage.failing.read = true;
    await launch();
  });

  test('is told and logged once, for as long as it lasts, and comes back by itself', async () => {
    expect(await toastsAfter(20_000)).toEqual([UNREADABLE]);
    expect(jest.mocked(console.warn).mock.calls.filter(([line]) => /^Could not read/.test(line))).toHaveLength(2);
    recover();
    expect(await toastsAfter(3000)).toEqual([]);
    expect(button('Your range, 85–155 Hz')).toBeOnTheScreen();
    await openTab('Progress');
    expect(sessionRows()).toHaveLength(1);
  });

  test('keeps the stored range if it is back by an unchanged Done', async () => {
    await tap(RANGE_CHIP);
    recover();
    await tap('Done');
    expect(storage.parsed('settings')).toMatchObject(settings(85, 155));
  });

  test('lets a result be saved with the range that it shows, and leaves the stored range alone', async () => {
    storage.failing.read = 'settings';
    await read(voice(110, 4));
    await tap('Save');
    expect(storage.parsed('sessions')[1]).toMatchObject({ rangeLowHz: 145, rangeHighHz: 200, inRangePct: 0 });
    expect(storage.parsed('settings')).toEqual(settings(85, 155));
  });
});

describe('a new history', () => {
  const NEW = expect.stringMatching(/^.{21}$/);
  const question = () => screen.queryByText('Start a new history?');
  const FAULTS = {
    'always throws': () => (storage.failing.read = 'sessions'),
    'is cut short under a higher schemaVersion'() {
      storage.put('settings', { ...settings(85, 155), schemaVersion: 2 });
      storage.values.set('sessions', JSON.stringify(history(2)).slice(0, -20));
    },
  };

  beforeEach(() => storage.put('sessions', history(2)));

  async function failTwice(): Promise<void> {
    await read(voice(160, 4));
    await tap('Save');
    expect(question()).toBeNull();
    await tap('Retry');
  }

  test.each<[keyof typeof FAULTS, string[]]>([
    ['always throws', []],
    ['is cut short under a higher schemaVersion', ['s0']],
  ])('is offered after a failed Retry when `sessions` %s, and begins only if confirmed', async (fault, kept) => {
    FAULTS[fault]();
    const stored = storage.values.get('sessions');
    await launch();
    await failTwice();
    await tap('Cancel');
    expect(await toastsAfter(7000)).toContain(NOT_SAVED);
    await tap('Retry');
    expect(storage.values.get('sessions')).toBe(stored);

    await tap('Replace');
    expect(await toastsAfter(7000)).toEqual([]);
    expect(storage.sessionIds()).toEqual([...kept, NEW]);
    expect(sessionRows()).toHaveLength(kept.length + 1);
  });

  test('is not offered when it is the writes that throw', async () => {
    await launch();
    storage.failing.write = true;
    await failTwice();
    expect(question()).toBeNull();
    expect(button('Retry')).toBeEnabled();
  });
});
