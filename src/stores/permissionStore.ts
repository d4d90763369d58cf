import { create } from 'zustand';
import { ANSWER_MS, checkPermission, inTime, requestPermission, untilForeground } from '../microphone';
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

/** Shows the system prompt. Resolves, with the app back in front, to whether the microphone was allowed. */
export async function askForMicrophone(): Promise<boolean> {
  if (prompting) return false;
  prompting = true;
  // A hung request looks like a slow user. The answer counts whenever it comes, but Allow must not stay dead.
  const patience = setTimeout(() => (prompting = false), ANSWER_MS);
  const permission = await requestPermission().catch(lastKnown);
  await untilForeground();
  clearTimeout(patience);
  prompting = false;
  usePermissionStore.setState({ permission });
  void rememberMicPrompt();
  return permission === 'granted';
}
