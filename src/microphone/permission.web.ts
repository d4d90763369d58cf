import type { MicrophonePermission } from '../types';
import { openMediaStream, queryPermission, releaseMediaStream } from './browserMedia';
import { faultOf } from './inputContract';

/** Some browsers go on reporting "prompt" after a yes that holds for this visit. */
let passedPrompt = false;

export async function checkPermission(): Promise<MicrophonePermission> {
  const state = (await queryPermission())?.state;
  if (state === 'denied') return 'blocked';
  return state === 'granted' || passedPrompt ? 'granted' : 'askable';
}

export async function requestPermission(): Promise<MicrophonePermission> {
  try {
    releaseMediaStream(await openMediaStream(Infinity));
    passedPrompt = true;
  } catch (error) {
    // A missing, busy or hanging microphone is no refusal. Past the gate, Start names the real cause.
    passedPrompt = faultOf(error) !== 'denied';
  }
  return passedPrompt ? 'granted' : checkPermission();
}

/** Site settings change while the page stays in view. */
export function onPermissionChange(listener: () => void): () => void {
  const status = queryPermission();
  void status.then((found) => found?.addEventListener('change', listener));
  return () => void status.then((found) => found?.removeEventListener('change', listener));
}

export const openSystemSettings: (() => Promise<void>) | null = null;
