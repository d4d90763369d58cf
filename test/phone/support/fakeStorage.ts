const values = new Map<string, string>();

async function answer<T>(operation: 'read' | 'write', result: () => T): Promise<T> {
  await storage.delay;
  if (storage.failing[operation]) throw new Error(`Storage ${operation} failed`);
  return result();
}

/** AsyncStorage as an in-memory map that can be told to throw or to wait. */
export const storage = {
  values,
  failing: { read: false, write: false },
  delay: Promise.resolve(),

  getItem: (key: string) => answer('read', () => values.get(key) ?? null),
  setItem: (key: string, value: string) => answer('write', () => void values.set(key, value)),
  removeItem: (key: string) => answer('write', () => void values.delete(key)),

  put: (key: string, value: unknown) => values.set(key, JSON.stringify(value)),
  parsed: (key: string) => JSON.parse(values.get(key) ?? 'null'),
  sessionIds: (): string[] => storage.parsed('sessions').map(({ id }: { id: string }) => id),
  reset() {
    values.clear();
    storage.failing = { read: false, write: false };
    storage.delay = Promise.resolve();
  },
};
