import type { Queue } from './exclusiveAccess';
import { STORAGE_ANSWER_MS, UnansweredError } from './patience';

/** Each tab caches localStorage, and a write reaches the other caches a moment after it returns. */
const PROPAGATION_MS = 50;

/** Runs tasks one at a time across all of the app's tabs, in the order given. */
function exclusively<T>(task: () => Promise<T>): Promise<T> {
  // Insecure pages have no locks, and no microphone to make a reading with either.
  if (!navigator.locks) return task();
  return new Promise((resolve, reject) => {
    const holdLock = async (): Promise<void> => {
      await task().then(resolve, reject);
      await new Promise((release) => setTimeout(release, PROPAGATION_MS));
    };
    // A frozen tab keeps the lock. A request that is withdrawn never runs, and one that was granted is not disturbed.
    const patience = new AbortController();
    setTimeout(() => patience.abort(new UnansweredError()), STORAGE_ANSWER_MS);
    navigator.locks.request('stored-records', { signal: patience.signal }, holdLock).catch(reject);
  });
}

export const createQueue = (): Queue => exclusively;

export function onOutsideWrite(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
