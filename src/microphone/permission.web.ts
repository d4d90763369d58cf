import type { MicrophonePermission } from '../types';
import { openMediaStream, releaseMediaStream } from './browserMedia';
import { faultOf } from './inputContract';

/** Some browsers go on reporting "prompt" after a yes that holds for this visit. */
let passedPrompt = false;

/** Null in browsers that cannot be asked about the microphone without prompting. */
async function queryStatus(): Promise<PermissionStatus | null> {
  try {
    return await navigator.permissions.query({ name: 'microphone' });
  } catch {
    return null;
  }
}

export async function checkPermission(): Promise<MicrophonePermission> {
  const state = (await queryStatus())?.state;
  if (state === 'denied') return 'blocked';
  return state === 'granted' || passedPrompt ? 'granted' : 'askable';
}

export async function requestPermission(): Promise<MicrophonePermission> {
  try {
    releaseMediaStream(await openMediaStream());
    passedPrompt = true;
  } catch (error) {
    // A missing or busy microphone is no refusal. Past the gate, Start names the real cause.
    passedPrompt = faultOf(error) !== 'denied';
  }
  return checkPermission();
}

/** Site settings change while the page stays in view. */
export function onPermissionChange(listener: () => void): () => void {
  const status = queryStatus();
  void status.then((found) => found?.addEventListener('change', listener));
  return () => void status.then((found) => found?.removeEventListener('change', listener));
}

export const openSystemSettings: (() => Promise<void>) | null = null;
