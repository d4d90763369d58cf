import { NOTICES } from '../content';
import { onBackground, onForeground, onPermissionChange } from '../microphone';
import { loadHistory } from './historyStore';
import { useLiveStore } from './liveStore';
import { sayIfSlow } from './noticeStore';
import { refreshPermission, usePermissionStore } from './permissionStore';
import { loadPreferences, usePreferencesStore } from './preferencesStore';
import { measureAgainst, useReadingStore } from './readingStore';
import { onOutsideWrite } from './storage/exclusiveAccess';

function loadStored(): void {
  void sayIfSlow(NOTICES.stillLoading, Promise.all([loadPreferences(), loadHistory()]));
}

/** A fault from before the app was left, or the permission changed, would greet the user as stale news. */
function forgetFaults(): void {
  useLiveStore.setState({ fault: null });
  useReadingStore.setState({ fault: null });
}

/** Fills the stores and keeps them in step with the outside. Returns the function that stops doing so. */
export function connectStores(): () => void {
  loadStored();
  void refreshPermission();
  const subscriptions = [
    onOutsideWrite(loadStored),
    onBackground(forgetFaults),
    // The user's own range, read late or chosen just now, replaces the starting one in an unsaved reading.
    usePreferencesStore.subscribe((now, before) => now.rangeChosen && !before.rangeChosen && measureAgainst(now.range)),
    onForeground(refreshPermission),
    onPermissionChange(refreshPermission),
    usePermissionStore.subscribe((now, before) => now.permission !== before.permission && forgetFaults()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
