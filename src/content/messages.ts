import type { MicrophoneFault } from '../types';

export type Notice = { text: string; kind: 'done' | 'problem' };

export const NOTICES = {
  saved: { kind: 'done', text: 'Saved to Progress' },
  deleted: { kind: 'done', text: 'Session deleted' },
  unreadable: { kind: 'problem', text: 'Some saved data could not be read' },
  notSaved: { kind: 'problem', text: 'Could not save. Your result is still here. Tap Retry.' },
  notDeleted: { kind: 'problem', text: 'Could not delete the session. Try again.' },
  rangeNotSaved: { kind: 'problem', text: 'Could not save the range. Tap Done to try again.' },
} satisfies Record<string, Notice>;

export const MICROPHONE_FAULTS: Record<MicrophoneFault, string> = {
  denied: 'The system did not allow the microphone. Check its privacy settings, then try again.',
  missing: 'No microphone was found. Connect one, then try again.',
  busy: 'The microphone is busy or switched off. End any call or app that uses it, then try again.',
  silent: 'The microphone started but sent no sound. End any call or app that uses it, then try again.',
  interrupted: 'The microphone stopped. A call or another app may have taken it.',
  unsupportedBrowser: 'This page cannot use a microphone. Open it on localhost or over HTTPS.',
  unsupportedRate: 'This browser cannot deliver sound at 16 kHz, which the app needs. Try Chrome or Edge.',
  notBuiltIn: 'Expo Go cannot stream the microphone. Use a development build of this app.',
  unknown: 'The microphone could not be started. Try again.',
};

export const TOO_SHORT = 'Not enough voiced speech (needs 3 s). Try again.';

export const HINTS = {
  shortReading: 'Reading the whole passage gives steadier numbers.',
};

export type Question = { title: string; detail: string; accept: string; decline: string };

export const DISCARD_QUESTION: Question = {
  title: 'Discard this result?',
  detail: 'It has not been saved. You can read again at any time.',
  accept: 'Discard',
  decline: 'Keep',
};

export const deleteQuestion = (when: string): Question => ({
  title: 'Delete this session?',
  detail: `The session of ${when} will be removed from Progress. This cannot be undone.`,
  accept: 'Delete',
  decline: 'Keep',
});
