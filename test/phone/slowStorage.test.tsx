import { fireEvent, screen } from '@testing-library/react-native';
import { history, settings } from '../support/sessions';
import { voice } from '../support/signals';
import { button, confirm, launch, openTab, RANGE_CHIP, read, sessionRows, tap, wait } from './support/app';
import { storage } from './support/fakeStorage';
import { toastsAfter } from './support/toasts';

const STILL_SAVING = 'Still saving…';
const LEFT_UNSAVED = 'Could not save a result. Tap Retry on Progress.';

const storedMedians = (): number[] =>
  storage
    .parsed('sessions')
    .slice(2)
    .map(({ medianHz }: { medianHz: number }) => Math.round(medianHz));

async function wake(): Promise<void> {
  storage.wake();
  await wait(100);
  await wait(500);
}

async function saveAndGoOn(hz: number): Promise<void> {
  await read(voice(hz, 4));
  await tap('Save');
  await wait(3000);
  await tap('Continue');
}

beforeEach(() => {
  storage.put('settings', settings(85, 155));
  storage.put('sessions', history(2));
});

describe('storage that stalls from launch', () => {
  beforeEach(async () => {
    storage.stall();
    await launch();
    await wait(2400);
  });

  test('lets the app open within 3 s, and keeps 40 sessions and the new one', async () => {
    storage.put('sessions', history(40));
    expect(await toastsAfter(0)).toEqual(['Still loading your saved data…']);
    await read(voice(160, 4));
    await tap('Save');
    expect(button('Save')).toBeBusy();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
    expect(await toastsAfter(60_000)).toEqual([STILL_SAVING]);
    await tap('Save');
    expect(screen.queryByRole('button', { name: /Retry|Replace/ })).toBeNull();

    await wake();
    expect(await toastsAfter(0)).toEqual(['Saved to Progress']);
    expect(storage.sessionIds()).toHaveLength(41);
    expect(button('Your range, 85–155 Hz')).toBeOnTheScreen();
  });

  test('costs no session when the result is discarded', async () => {
    await read(voice(160, 4));
    await tap('Discard');
    await confirm('Discard');
    await wake();
    expect(storage.parsed('sessions')).toEqual(history(2));
  });

  test('measures an unsaved result against the stored range once that is read', async () => {
    await read(voice(110, 4));
    await wake();
    await tap('Save');
    expect(storage.parsed('sessions')[2]).toMatchObject({ rangeLowHz: 85, inRangePct: 100 });
  });

  test('goes on showing the result that is being saved when the stored range is read', async () => {
    await read(voice(110, 4));
    await tap('Save');
    storage.callMs = 1000;
    await wake();
    expect(screen.getByRole('link', { name: /^Time in range, 0%/ })).toBeOnTheScreen();
    await wait(5000);
    expect(storage.parsed('sessions')[2]).toMatchObject({ rangeLowHz: 145, inRangePct: 0 });
  });

  test('gives a range that is chosen meanwhile to the settings and to the unsaved result', async () => {
    await read(voice(220, 4));
    for (const name of [/Set your own/, '165–255 Hz', 'Done']) await tap(name);
    await wake();
    expect(storage.parsed('settings')).toMatchObject(settings(165, 255));
    expect(screen.getByRole('link', { name: /^Time in range, 100%/ })).toBeOnTheScreen();
  });
});

describe('storage that stalls later', () => {
  beforeEach(async () => {
    await launch();
    storage.stall();
  });

  test('takes two saves and a delete that the user has left, each once', async () => {
    await saveAndGoOn(160);
    await saveAndGoOn(200);
    expect(screen.getByText(/^Not saved yet \(1 of 2\): 160 Hz/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Discard|Retry|Save/ })).toBeNull();
    fireEvent(sessionRows()[1], 'longPress');
    await tap('Delete');
    expect(sessionRows()[1]).toBeBusy();
    expect(await toastsAfter(3000)).toEqual(['Still deleting…']);

    await openTab('Live');
    await wake();
    expect(button('Start')).toBeOnTheScreen();
    expect(storage.sessionIds()).toEqual(['s1', expect.any(String), expect.any(String)]);
    await openTab('Progress');
    expect(sessionRows()).toHaveLength(3);
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  test('does not close the next Result when the save before it lands', async () => {
    await read(voice(160, 4));
    await tap('Save');
    await tap('Back');
    await read(voice(200, 4));
    await wake();
    expect(storedMedians()).toEqual([160]);
    await tap('Save');
    expect(storedMedians()).toEqual([160, 200]);
  });

  test.each([
    ['Retry', () => tap('Retry'), [160]],
    ['Discard', () => tap('Discard').then(() => confirm('Discard')), []],
  ])('keeps a result on Progress for %s when its save throws after the user has left', async (_, decide, medians) => {
    await saveAndGoOn(160);
    await openTab('Guide');
    storage.failing.write = true;
    await wake();
    expect(await toastsAfter(20_000)).toEqual([LEFT_UNSAVED]);

    storage.failing.write = false;
    await openTab('Progress');
    await decide();
    expect(storedMedians()).toEqual(medians);
    expect(await toastsAfter(3000)).toEqual([]);
    expect(screen.queryByText(/^Not saved yet/)).toBeNull();
  });

  test('lets the user leave a session that is being deleted', async () => {
    await openTab('Progress');
    fireEvent.press(sessionRows()[0]);
    await tap('Delete');
    await confirm('Delete');
    expect(button('Delete')).toBeBusy();
    await tap('Back');
    fireEvent.press(sessionRows()[1]);
    await wake();
    expect(storage.sessionIds()).toEqual(['s0']);
    expect(button('Delete')).not.toBeBusy();
  });

  test('applies a Done when it lands, without closing the next opening of the sheet', async () => {
    for (const name of [RANGE_CHIP, '165–255 Hz', 'Done']) await tap(name);
    expect(button('Done')).toBeBusy();
    expect(await toastsAfter(3000)).toEqual([STILL_SAVING]);
    await tap('Close');
    await wait(300);
    await tap('Your range, 85–155 Hz');
    await wake();
    expect(button('165–255 Hz')).toBeSelected();
    expect(storage.parsed('settings')).toMatchObject(settings(165, 255));
  });
});
