import { create } from 'zustand';
import { NOTICES } from '../content';
import { type PitchRange, rangeOf, type Settings } from '../types';
import { postNotice } from './noticeStore';
import { changeRecord, loadRecord } from './storage/records';
import { SETTINGS } from './storage/schemas';

type Preferences = { loaded: boolean; range: PitchRange; micPromptShown: boolean };

export const usePreferencesStore = create<Preferences>(() => ({
  loaded: false,
  range: rangeOf(SETTINGS.initial),
  micPromptShown: false,
}));

function adopt(settings: Settings | null): void {
  if (settings) usePreferencesStore.setState({ range: rangeOf(settings), micPromptShown: settings.micPromptShown });
}

export async function loadPreferences(): Promise<void> {
  adopt(await loadRecord(SETTINGS));
  usePreferencesStore.setState({ loaded: true });
}

export async function saveRange({ lowHz, highHz }: PitchRange): Promise<boolean> {
  const settings = await changeRecord(SETTINGS, (stored) => ({ ...stored, rangeLowHz: lowHz, rangeHighHz: highHz }));
  adopt(settings);
  if (!settings) postNotice(NOTICES.rangeNotSaved);
  return settings !== null;
}

export async function rememberMicPrompt(): Promise<void> {
  adopt(await changeRecord(SETTINGS, (stored) => ({ ...stored, micPromptShown: true })));
}
