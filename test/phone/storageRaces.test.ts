import * as fc from 'fast-check';
import { abandonSave, deleteSession, loadHistory, saveSession, useHistoryStore } from '../../src/stores';
import { history } from '../support/sessions';
import { storage } from './support/fakeStorage';
import { forgetState } from './support/stores';

const POOL = history(4);

const step = fc.record({
  kind: fc.constantFrom('save', 'delete', 'load'),
  target: fc.constantFrom(...POOL),
  fault: fc.constantFrom('none', 'read hangs', 'write hangs', 'write throws'),
  /** Whether the user moves on from a failure, and whether all that hangs then ends. */
  abandons: fc.boolean(),
  releases: fc.boolean(),
});

test('whatever hangs and whenever it lands, storage ends with exactly the changes that were reported as done', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 8 }), async (steps) => {
    storage.reset();
    forgetState();
    storage.put('sessions', POOL.slice(0, 2));
    await loadHistory();
    const expected = new Set(['s0', 's1']);

    for (const { kind, target, fault, abandons, releases } of steps) {
      storage.hanging = { read: fault === 'read hangs', write: fault === 'write hangs' };
      storage.failing.write = fault === 'write throws';
      const outcome = { save: () => saveSession(target), delete: () => deleteSession(target.id), load: loadHistory }[
        kind
      ]();
      await jest.advanceTimersByTimeAsync(3000);
      if (await outcome) expected[kind === 'save' ? 'add' : 'delete'](target.id);
      storage.failing.write = false;
      if (abandons) abandonSave();
      if (releases) storage.release();
      await jest.advanceTimersByTimeAsync(0);
      expect(useHistoryStore.getState().sessions.map(({ id }) => id)).toEqual([...expected].sort());
    }

    abandonSave();
    storage.release();
    await jest.advanceTimersByTimeAsync(0);
    expect(storage.sessionIds()).toEqual([...expected].sort());
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
