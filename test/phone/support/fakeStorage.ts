type Operation = 'read' | 'write';

const values = new Map<string, string>();

let lastCall: Promise<unknown> = Promise.resolve();
let awake: Promise<void> | null = null;
let endStall = (): void => {};

/** As on a phone, all keys share one queue, and no call overtakes another. */
function inTurn<T>(operation: Operation, key: string, perform: () => T): Promise<T> {
  const call = lastCall.then(async () => {
    if (storage.callMs > 0) await new Promise((done) => setTimeout(done, storage.callMs));
    await awake;
    const throws = [true, key].includes(storage.failing[operation]);
    storage.onCall({ operation, key, throws });
    if (throws) throw new Error(`Storage ${operation} failed`);
    return perform();
  });
  lastCall = call.catch(() => {});
  return call;
}

const healthy = () => ({
  /** True for every key, or the name of one. */
  failing: { read: false, write: false } as Record<Operation, boolean | string>,
  callMs: 0,
  onCall(_call: { operation: Operation; key: string; throws: boolean }): void {},
});

/** AsyncStorage as an in-memory map that can be told to throw, to be slow or to stall. */
export const storage = {
  ...healthy(),
  values,

  getItem: (key: string) => inTurn('read', key, () => values.get(key) ?? null),
  setItem: (key: string, value: string) => inTurn('write', key, () => void values.set(key, value)),
  removeItem: (key: string) => inTurn('write', key, () => void values.delete(key)),

  put: (key: string, value: unknown) => values.set(key, JSON.stringify(value)),
  parsed: (key: string) => JSON.parse(values.get(key) ?? 'null'),
  sessionIds: (): string[] => storage.parsed('sessions').map(({ id }: { id: string }) => id),

  /** No call ends until `wake`. */
  stall() {
    awake ??= new Promise((resolve) => (endStall = resolve));
  },
  wake() {
    endStall();
    awake = null;
  },
  reset() {
    storage.wake();
    values.clear();
    Object.assign(storage, healthy());
  },
};
