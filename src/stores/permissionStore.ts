import { create } from 'zustand';
import { checkPermission, requestPermission, untilForeground } from '../microphone';
import type { MicrophonePermission } from '../types';
import { rememberMicPrompt } from './preferencesStore';

/** Null until the first check answers. */
export const usePermissionStore = create<{ permission: MicrophonePermission | null }>(() => ({ permission: null }));

let prompting = false;

/** A system that fails to answer leaves Allow on screen, to try again with. */
const stillAskable = (): MicrophonePermission => 'askable';

export async function refreshPermission(): Promise<void> {
  const permission = await checkPermission().catch(stillAskable);
  // The prompt's own answer is newer than any check made while it was up.
  if (!prompting) usePermissionStore.setState({ permission });
}

/** Shows the system prompt. Resolves, with the app back in front, to whether the microphone was allowed. */
export async function askForMicrophone(): Promise<boolean> {
  if (prompting) return false;
  prompting = true;
  const permission = await requestPermission().catch(stillAskable);
  await untilForeground();
  prompting = false;
  usePermissionStore.setState({ permission });
  void rememberMicPrompt();
  return permission === 'granted';
}
