/** Each tab caches localStorage, and a write reaches the other caches a moment after it returns. */
const PROPAGATION_MS = 50;

/** Runs tasks one at a time across all of the app's tabs, in the order given. */
export function exclusively<T>(task: () => Promise<T>): Promise<T> {
  // Insecure pages have no locks, and no microphone to make a reading with either.
  if (!navigator.locks) return task();
  return new Promise((resolve, reject) => {
    const holdLock = async (): Promise<void> => {
      await task().then(resolve, reject);
      await new Promise((release) => setTimeout(release, PROPAGATION_MS));
    };
    navigator.locks.request('stored-records', holdLock).catch(reject);
  });
}

export function onOutsideWrite(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
