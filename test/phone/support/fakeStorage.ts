const values = new Map<string, string>();

type Operation = 'read' | 'write';

let held: (() => void)[] = [];

async function answer<T>(operation: Operation, key: string, result: () => T): Promise<T> {
  const hangs = [true, key].includes(storage.hanging[operation]);
  const asItWas = values.get(key) ?? null;
  await (hangs ? new Promise<void>((release) => held.push(release)) : storage.delay);
  if ([true, key].includes(storage.failing[operation])) throw new Error(`Storage ${operation} failed`);
  return hangs && operation === 'read' ? (asItWas as T) : result();
}

/** AsyncStorage as an in-memory map that can be told to throw, to wait or to hang. */
export const storage = {
  values,
  /** True for every key, or the name of one. */
  failing: { read: false, write: false } as Record<Operation, boolean | string>,
  /** Calls made meanwhile do not end before `release`, and later ones overtake them. */
  hanging: { read: false, write: false } as Record<Operation, boolean | string>,
  delay: Promise.resolve(),

  getItem: (key: string) => answer('read', key, () => values.get(key) ?? null),
  setItem: (key: string, value: string) => answer('write', key, () => void values.set(key, value)),
  removeItem: (key: string) => answer('write', key, () => void values.delete(key)),

  put: (key: string, value: unknown) => values.set(key, JSON.stringify(value)),
  parsed: (key: string) => JSON.parse(values.get(key) ?? 'null'),
  sessionIds: (): string[] => storage.parsed('sessions').map(({ id }: { id: string }) => id),
  stopHanging() {
    storage.hanging = { read: false, write: false };
  },
  /** Lets the hung calls end. A read then answers with what was stored when it began. */
  release() {
    storage.stopHanging();
    for (const release of held.splice(0)) release();
  },
  reset() {
    storage.stopHanging();
    held = [];
    values.clear();
    storage.failing = { read: false, write: false };
    storage.delay = Promise.resolve();
  },
};
