import { create } from 'zustand';
import { FIRST_RANGE, isSameRange } from '../pitch';
import { type PitchRange, rangeOf, type Settings } from '../types';
import { SETTINGS, withDefaults } from './storage/formats';
import { abandonChange, changeRecord, loadRecord, type RecordStatus } from './storage/records';

type Preferences = {
  status: RecordStatus;
  range: PitchRange;
  /** Until the user saves a range, the first one is only a starting range. */
  rangeChosen: boolean;
  micPromptShown: boolean;
};

function preferencesOf(stored: Partial<Settings>): Omit<Preferences, 'status'> {
  const settings = withDefaults(stored);
  const range = rangeOf(settings);
  return {
    range,
    rangeChosen: settings.rangeChosen === true || !isSameRange(range, FIRST_RANGE),
    micPromptShown: settings.micPromptShown,
  };
}

export const usePreferencesStore = create<Preferences>(() => ({ status: 'loading', ...preferencesOf(SETTINGS.empty) }));

function adopt(stored: Partial<Settings> | null): boolean {
  if (stored) usePreferencesStore.setState({ status: 'ready', ...preferencesOf(stored) });
  return stored !== null;
}

export async function loadPreferences(): Promise<void> {
  const stored = await loadRecord(SETTINGS, usePreferencesStore.getState().status);
  if (!adopt(stored)) usePreferencesStore.setState({ status: 'unreadable' });
}

/** Reads the settings again if they could not be read. Resolves to whether the range in memory is the stored one. */
export async function recoverPreferences(): Promise<boolean> {
  const isReady = (): boolean => usePreferencesStore.getState().status === 'ready';
  if (!isReady()) await loadPreferences();
  return isReady();
}

/** With null, the stored range stays and counts as chosen. */
export async function saveRange(range: PitchRange | null): Promise<boolean> {
  const edges = range && { rangeLowHz: range.lowHz, rangeHighHz: range.highHz };
  return adopt(await changeRecord(SETTINGS, (stored) => ({ ...stored, ...edges, rangeChosen: true })));
}

export const abandonRange = (): void => abandonChange(SETTINGS);

export async function rememberMicPrompt(): Promise<void> {
  adopt(await changeRecord(SETTINGS, (stored) => ({ ...stored, micPromptShown: true })));
}
