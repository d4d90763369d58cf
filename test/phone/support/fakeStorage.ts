const values = new Map<string, string>();

async function answer<T>(operation: 'read' | 'write', key: string, result: () => T): Promise<T> {
  await storage.delay;
  if ([true, key].includes(storage.failing[operation])) throw new Error(`Storage ${operation} failed`);
  return result();
}

/** AsyncStorage as an in-memory map that can be told to throw or to wait. */
export const storage = {
  values,
  /** True for every key, or the name of one. */
  failing: { read: false, write: false } as Record<'read' | 'write', boolean | string>,
  delay: Promise.resolve(),

  getItem: (key: string) => answer('read', key, () => values.get(key) ?? null),
  setItem: (key: string, value: string) => answer('write', key, () => void values.set(key, value)),
  removeItem: (key: string) => answer('write', key, () => void values.delete(key)),

  put: (key: string, value: unknown) => values.set(key, JSON.stringify(value)),
  parsed: (key: string) => JSON.parse(values.get(key) ?? 'null'),
  sessionIds: (): string[] => storage.parsed('sessions').map(({ id }: { id: string }) => id),
  reset() {
    values.clear();
    storage.failing = { read: false, write: false };
    storage.delay = Promise.resolve();
  },
};
