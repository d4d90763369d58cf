import { fireEvent, screen } from '@testing-library/react-native';
import { history, settings } from '../support/sessions';
import { voice } from '../support/signals';
import { button, confirm, launch, openTab, RANGE_CHIP, read, sessionRows, tap, wait } from './support/app';
import { storage } from './support/fakeStorage';
import { toastsAfter } from './support/toasts';

const NOT_SAVED = 'Could not save. Your result is still here. Tap Retry.';
const NEW = expect.stringMatching(/^.{21}$/);

const newHistoryQuestion = () => screen.queryByText('Start a new history?');

async function release(): Promise<void> {
  storage.release();
  await wait(100);
}

beforeEach(() => {
  storage.put('settings', settings(85, 155));
  storage.put('sessions', history(2));
});

test('reads that hang at launch count as failed within seconds, and their late answers are used', async () => {
  storage.hanging.read = true;
  await launch();
  expect(await toastsAfter(3000)).toEqual(['Some saved data could not be read']);
  await openTab('Progress');
  expect(screen.getByText(/^Your sessions could not be read/)).toBeOnTheScreen();

  storage.release();
  storage.hanging.read = true;
  expect(await toastsAfter(6000)).toEqual([]);
  expect(button('Your range, 85–155 Hz')).toBeOnTheScreen();
  expect(sessionRows()).toHaveLength(2);
});

describe('a save that hangs', () => {
  async function saveWhileHanging(operation: 'read' | 'write'): Promise<void> {
    await launch();
    await read(voice(160, 4));
    storage.hanging[operation] = true;
    await tap('Save');
    expect(await toastsAfter(3000)).toEqual([NOT_SAVED]);
  }

  test.each(['read', 'write'] as const)('in its %s gives one session when Retry overtakes it', async (operation) => {
    await saveWhileHanging(operation);
    storage.stopHanging();
    await tap('Retry');
    expect(sessionRows()).toHaveLength(3);
    await release();
    expect(storage.sessionIds()).toEqual(['s0', 's1', NEW]);
  });

  test('is over at Retry if it has landed since, however slow storage still is', async () => {
    await saveWhileHanging('write');
    await release();
    storage.hanging.write = true;
    await tap('Retry');
    expect(sessionRows()).toHaveLength(3);
    expect(storage.sessionIds()).toEqual(['s0', 's1', NEW]);
  });

  test.each(['before', 'after'])('leaves nothing when it lands %s Discard', async (when) => {
    await saveWhileHanging('write');
    if (when === 'before') await release();
    await tap('Discard');
    await confirm('Discard');
    expect(button('Start')).toBeOnTheScreen();
    await release();
    expect(storage.sessionIds()).toEqual(['s0', 's1']);
  });
});

test.each([
  ['Retry', ['s0']],
  ['Keep', ['s0', 's1']],
])('a delete that hangs says so, and %s decides whatever lands later', async (answer, ids) => {
  await launch();
  await openTab('Progress');
  storage.hanging.write = true;
  fireEvent(sessionRows()[0], 'longPress');
  await tap('Delete');
  await wait(3000);
  expect(screen.getByText('Could not delete the session')).toBeOnTheScreen();
  storage.stopHanging();
  await tap(answer);
  await release();
  expect(storage.sessionIds()).toEqual(ids);
  expect(sessionRows()).toHaveLength(ids.length);
});

test('a Done that hangs says so, and does not take effect once the sheet was closed without saving', async () => {
  await launch();
  storage.hanging.write = true;
  await tap(RANGE_CHIP);
  await tap('165–255 Hz');
  await tap('Done');
  expect(await toastsAfter(3000)).toEqual(['Could not save the range. Tap Done to try again.']);
  storage.stopHanging();
  await tap('Close without saving');
  await release();
  expect(storage.parsed('settings')).toEqual(settings(85, 155));
});

test('a slow Done does not close the next opening of the sheet', async () => {
  await launch();
  storage.hanging.write = true;
  await tap(RANGE_CHIP);
  await tap('Done');
  await tap('Close without saving');
  await wait(300);
  await tap(RANGE_CHIP);
  await release();
  await wait(300);
  expect(button('Done')).toBeOnTheScreen();
});

describe('a new history', () => {
  const FAULTS = {
    'always throws': () => (storage.failing.read = 'sessions'),
    'always hangs': () => (storage.hanging.read = 'sessions'),
    'is cut short under a higher schemaVersion'() {
      storage.put('settings', { ...settings(85, 155), schemaVersion: 2 });
      storage.values.set('sessions', JSON.stringify(history(2)).slice(0, -20));
    },
  };

  /** A hung read can wait behind one that the app tries by itself. */
  async function tapAndWait(name: string): Promise<void> {
    await tap(name);
    await wait(6000);
    await wait(100);
  }

  async function failTwice(): Promise<void> {
    await read(voice(160, 4));
    await tapAndWait('Save');
    expect(newHistoryQuestion()).toBeNull();
    await tapAndWait('Retry');
  }

  test.each<[keyof typeof FAULTS, string[]]>([
    ['always throws', []],
    ['always hangs', []],
    ['is cut short under a higher schemaVersion', ['s0']],
  ])('is offered after a failed Retry when `sessions` %s, and begins only if confirmed', async (fault, kept) => {
    FAULTS[fault]();
    const stored = storage.values.get('sessions');
    await launch();
    await failTwice();
    await tap('Cancel');
    expect(await toastsAfter(7000)).toContain(NOT_SAVED);
    await tapAndWait('Retry');
    expect(storage.values.get('sessions')).toBe(stored);

    await tapAndWait('Replace');
    await release();
    expect(await toastsAfter(7000)).toEqual([]);
    expect(storage.sessionIds()).toEqual([...kept, NEW]);
    expect(sessionRows()).toHaveLength(kept.length + 1);
  });

  test('keeps the sessions that were read before the fault began', async () => {
    await launch();
    FAULTS['always throws']();
    await failTwice();
    await tap('Replace');
    expect(storage.sessionIds()).toEqual(['s0', 's1', NEW]);
  });

  test('erases nothing if the old one can be read by the time of the answer', async () => {
    FAULTS['always throws']();
    await launch();
    await failTwice();
    storage.failing.read = false;
    await tap('Replace');
    expect(storage.sessionIds()).toEqual(['s0', 's1', NEW]);
  });

  test.each(['failing', 'hanging'] as const)('is not offered when it is the writes that are %s', async (fault) => {
    await launch();
    storage[fault].write = true;
    await failTwice();
    expect(newHistoryQuestion()).toBeNull();
    expect(button('Retry')).toBeEnabled();
  });
});
