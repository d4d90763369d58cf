import { create } from 'zustand';
import {
  ANSWER_MS,
  checkPermission,
  holdScreenAwake,
  inTime,
  openSystemSettings,
  requestPermission,
  untilForeground,
} from '../microphone';
import type { MicrophonePermission } from '../types';
import { rememberMicPrompt } from './preferencesStore';

/** Null until the first check answers. */
export const usePermissionStore = create<{ permission: MicrophonePermission | null }>(() => ({ permission: null }));

let prompting = false;

/** A system that fails to answer changes nothing. If nothing is known yet, Allow is shown, to try again with. */
const lastKnown = (): MicrophonePermission => usePermissionStore.getState().permission ?? 'askable';

export async function refreshPermission(): Promise<void> {
  const permission = await inTime(checkPermission()).catch(lastKnown);
  // The prompt's own answer is newer than any check made while it was up.
  if (!prompting) usePermissionStore.setState({ permission });
}

/**
 * Shows the system prompt. Resolves, with the app back in front, to whether the microphone was allowed.
 * Android reports a dismissed prompt as a block, so Settings opens only for a block that outlasts a request.
 */
export async function askForMicrophone(): Promise<boolean> {
  if (prompting) return false;
  prompting = true;
  const wasBlocked = lastKnown() === 'blocked';
  // Safari grants a page's first wake lock only at a tap, and Live starts without another.
  const letScreenSleep = holdScreenAwake();
  const stopWaiting = (): void => {
    prompting = false;
    letScreenSleep();
  };
  // A hung request looks like a slow user. The answer counts whenever it comes, but Allow must not stay dead.
  const patience = setTimeout(stopWaiting, ANSWER_MS);
  const permission = await requestPermission().catch(lastKnown);
  await untilForeground();
  clearTimeout(patience);
  stopWaiting();
  usePermissionStore.setState({ permission });
  void rememberMicPrompt();
  if (wasBlocked && permission === 'blocked') void openSystemSettings?.();
  return permission === 'granted';
}
