import { create } from 'zustand';
import { NOTICES } from '../content';
import { FIRST_RANGE } from '../pitch';
import { type PitchRange, rangeOf, type Settings } from '../types';
import { postNotice, withdrawFailure } from './noticeStore';
import { changeRecord, loadRecord } from './storage/records';
import { SETTINGS } from './storage/schemas';

type Preferences = {
  loaded: boolean;
  range: PitchRange;
  /** Until the user saves a range, the first one is only a starting range. */
  rangeChosen: boolean;
  micPromptShown: boolean;
};

export const usePreferencesStore = create<Preferences>(() => ({
  loaded: false,
  range: rangeOf(SETTINGS.initial),
  rangeChosen: false,
  micPromptShown: false,
}));

function adopt(settings: Settings | null): void {
  if (!settings) return;
  const range = rangeOf(settings);
  const rangeChosen = settings.rangeChosen || range.lowHz !== FIRST_RANGE.lowHz || range.highHz !== FIRST_RANGE.highHz;
  usePreferencesStore.setState({ range, rangeChosen, micPromptShown: settings.micPromptShown });
}

export async function loadPreferences(): Promise<void> {
  adopt(await loadRecord(SETTINGS));
  usePreferencesStore.setState({ loaded: true });
}

export async function saveRange({ lowHz, highHz }: PitchRange): Promise<boolean> {
  const settings = await changeRecord(SETTINGS, (stored) => ({
    ...stored,
    rangeLowHz: lowHz,
    rangeHighHz: highHz,
    rangeChosen: true,
  }));
  adopt(settings);
  if (settings) withdrawFailure('range');
  else postNotice('range', NOTICES.rangeNotSaved);
  return settings !== null;
}

export async function rememberMicPrompt(): Promise<void> {
  adopt(await changeRecord(SETTINGS, (stored) => ({ ...stored, micPromptShown: true })));
}
