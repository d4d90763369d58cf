import { onBackground, onForeground, onPermissionChange } from '../microphone';
import { loadHistory } from './historyStore';
import { useLiveStore } from './liveStore';
import { refreshPermission, usePermissionStore } from './permissionStore';
import { loadPreferences } from './preferencesStore';
import { useReadingStore } from './readingStore';
import { recoverFromStorageFaults } from './recovery';
import { onOutsideWrite } from './storage/exclusiveAccess';
import { openRecords } from './storage/records';

function loadStored(): void {
  void loadPreferences();
  void loadHistory();
}

/** A fault from before the app was left, or the permission changed, would greet the user as stale news. */
function forgetFaults(): void {
  useLiveStore.setState({ fault: null });
  useReadingStore.setState({ fault: null });
}

/** Fills the stores and keeps them in step with the outside. Returns the function that stops doing so. */
export function connectStores(): () => void {
  openRecords();
  loadStored();
  void refreshPermission();
  const subscriptions = [
    onOutsideWrite(loadStored),
    ...recoverFromStorageFaults(),
    onBackground(forgetFaults),
    onForeground(refreshPermission),
    onPermissionChange(refreshPermission),
    usePermissionStore.subscribe((now, before) => now.permission !== before.permission && forgetFaults()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
