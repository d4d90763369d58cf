import { type Save, useChangesStore, useReadingStore } from '../../stores';

/** The unfinished saves whose Result the user has left, oldest first. */
export function useLeftSaves(): Save[] {
  const saves = useChangesStore((state) => state.saves);
  const shownId = useReadingStore((state) => state.result?.id);
  return [...saves.values()].filter(({ session }) => session.id !== shownId);
}
