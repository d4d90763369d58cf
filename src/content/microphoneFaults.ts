import type { MicrophoneFault } from '../types';

export const MICROPHONE_FAULTS: Record<MicrophoneFault, string> = {
  denied: 'The system did not allow the microphone. Check its privacy settings, then try again.',
  missing: 'No microphone was found. Connect one, then try again.',
  busy: 'The microphone is busy or switched off. End any call or app that uses it, then try again.',
  unanswered: 'The microphone did not answer. Try again.',
  silent: 'The microphone started but sent no sound. End any call or app that uses it, then try again.',
  interrupted: 'The microphone stopped. A call or another app may have taken it.',
  unsupportedBrowser: 'This page cannot use a microphone. Open it on localhost or over HTTPS.',
  unsupportedRate:
    'This browser cannot deliver sound at 16 kHz, which the app needs. Use Chrome, Edge, or Firefox 148 or later.',
  notBuiltIn: 'Expo Go cannot stream the microphone. Use a development build of this app.',
  unknown: 'The microphone could not be started. Try again.',
};
