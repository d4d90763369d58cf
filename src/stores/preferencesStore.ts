import { NOTICES } from '../content';
import { FIRST_RANGE, isSameRange } from '../pitch';
import { type PitchRange, rangeOf } from '../types';
import { sayIfSlow } from './noticeStore';
import { SETTINGS, withDefaults } from './storage/formats';
import { openRecord } from './storage/records';

const settings = openRecord(SETTINGS, (stored) => {
  const range = rangeOf(withDefaults(stored));
  // Until the user saves a range, the first one is only a starting range.
  const rangeChosen = stored.rangeChosen === true || !isSameRange(range, FIRST_RANGE);
  return { range, rangeChosen, micPromptShown: stored.micPromptShown === true };
});

export const { useStore: usePreferencesStore, load: loadPreferences } = settings;

/** With null, the stored range stays and counts as chosen. */
export async function saveRange(range: PitchRange | null): Promise<boolean> {
  const edges = range && { rangeLowHz: range.lowHz, rangeHighHz: range.highHz };
  const outcome = settings.change((stored) => ({ ...stored, ...edges, rangeChosen: true }), { replace: true });
  return (await sayIfSlow(NOTICES.stillSaving, outcome)) === 'written';
}

export async function rememberMicPrompt(): Promise<void> {
  await settings.change((stored) => ({ ...stored, micPromptShown: true }));
}
