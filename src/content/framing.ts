import type { PitchRange } from '../types';
import { formatRange } from './format';
// JSON, so that the app's configuration can read the same sentences.
import shared from './framing.json';

export const SCOPE = { line: shared.scopeLine, hint: 'Opens the Guide at what the app does not do' };

export const GATE = {
  title: 'See the pitch of your voice',
  reason: shared.microphoneReason,
  steps: { sound: 'You speak', numbers: 'Sound becomes numbers', erased: 'No sound is kept' },
  drawing: 'Drawing: sound goes into the phone and becomes numbers there. No sound is kept.',
  allow: 'Allow',
  openSettings: 'Open Settings',
  checkAgain: 'Check again',
  stillBlocked: 'Still blocked.',
  firstTime: 'The app needs the microphone to hear pitch. Progress and the Guide work without it.',
  askAgain: 'The microphone is not allowed yet. Tap Allow to try again.',
  blockedOnPhone: 'The microphone is turned off for this app. Turn it on in Settings, then come back.',
  blockedInBrowser:
    'The microphone is blocked for this page. Open the site settings beside the address bar, and allow the microphone.',
};

export const RANGE_OFFER = {
  fact: (range: PitchRange): string => `${formatRange(range)} is a starting range.`,
  /** In large text, where the whole sentence would push the trace off the screen. */
  briefFact: 'Starting range.',
  action: 'Set your own',
};
