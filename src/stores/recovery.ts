import { loadHistory, useHistoryStore } from './historyStore';
import { useLiveStore } from './liveStore';
import { useOverlayStore } from './overlayStore';
import { recoverPreferences, usePreferencesStore } from './preferencesStore';
import { measureAgainst, useReadingStore } from './readingStore';

/** Storage does not say when it answers again. */
const RETRY_MS = 3000;

function retryUnreadable(): void {
  if (usePreferencesStore.getState().status === 'unreadable') void recoverPreferences();
  if (useHistoryStore.getState().status === 'unreadable') void loadHistory();
}

/**
 * Brings back what storage did not answer for: in time, and at once where the range is about to be used.
 * Returns the functions that stop doing so.
 */
export function recoverFromStorageFaults(): (() => void)[] {
  const timer = setInterval(retryUnreadable, RETRY_MS);
  return [
    () => clearInterval(timer),
    useLiveStore.subscribe((now, before) => now.listening && !before.listening && recoverPreferences()),
    useReadingStore.subscribe((now, before) => now.status !== before.status && recoverPreferences()),
    useOverlayStore.subscribe((now) => now.rangeSheetOpen && recoverPreferences()),
    // The user's own range, read late or chosen just now, replaces the starting one in an unsaved reading.
    usePreferencesStore.subscribe((now, before) => now.rangeChosen && !before.rangeChosen && measureAgainst(now.range)),
  ];
}
