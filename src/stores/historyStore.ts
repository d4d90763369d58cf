import { create } from 'zustand';
import {
  deleteAgainQuestion,
  deleteQuestion,
  formatDateTime,
  NEW_HISTORY_QUESTION,
  NOTICES,
  STARTING_RANGE_QUESTION,
} from '../content';
import type { Session } from '../types';
import { postNotice } from './noticeStore';
import { askToConfirm } from './overlayStore';
import { recoverPreferences } from './preferencesStore';
import { useReadingStore } from './readingStore';
import { SESSIONS } from './storage/formats';
import { abandonChange, changeRecord, loadRecord, type RecordStatus } from './storage/records';
import { oldestFirst, withSession } from './storage/retention';
import { type StoredSession, withLaterFields } from './storage/schemas';

type History = {
  status: RecordStatus;
  /** Oldest first. */
  sessions: readonly Session[];
  lastSavedId: string | null;
};

export const useHistoryStore = create<History>(() => ({ status: 'loading', sessions: [], lastSavedId: null }));

function adopt(stored: readonly StoredSession[] | null): boolean {
  if (stored) useHistoryStore.setState({ status: 'ready', sessions: oldestFirst(stored).map(withLaterFields) });
  return stored !== null;
}

export async function loadHistory(): Promise<void> {
  const stored = await loadRecord(SESSIONS, useHistoryStore.getState().status);
  if (!adopt(stored)) useHistoryStore.setState({ status: 'unreadable' });
}

/** A new history keeps what Progress shows. */
async function askForNewHistory(): Promise<readonly StoredSession[] | null> {
  return (await askToConfirm(NEW_HISTORY_QUESTION)) ? useHistoryStore.getState().sessions : null;
}

/** A Retry that meets unreadable data offers a way round it. */
type Attempt = { isRetry: boolean };

/** Saving the same session again leaves one copy. */
export async function saveSession(session: Session, attempt?: Attempt): Promise<boolean> {
  const askToRestart = attempt?.isRetry ? askForNewHistory : undefined;
  if (!adopt(await changeRecord(SESSIONS, (stored) => withSession(stored, session), askToRestart))) return false;
  useHistoryStore.setState({ lastSavedId: session.id });
  postNotice(NOTICES.saved);
  return true;
}

/** Saves the reading's result, but never unasked against a range that only stands in for an unreadable one. */
export async function saveResult(attempt: Attempt): Promise<boolean> {
  const rangeStands =
    (await recoverPreferences()) || (attempt.isRetry && (await askToConfirm(STARTING_RANGE_QUESTION)));
  const { result } = useReadingStore.getState();
  return rangeStands && result !== null && saveSession(result, attempt);
}

export const abandonSave = (): void => abandonChange(SESSIONS);

export async function deleteSession(id: string): Promise<boolean> {
  const deleted = adopt(await changeRecord(SESSIONS, (stored) => stored.filter((session) => session.id !== id)));
  if (deleted) postNotice(NOTICES.deleted);
  return deleted;
}

/** Resolves to whether the session is gone. A failure asks again, with Retry. */
export async function confirmAndDelete({ id, createdAt }: Session): Promise<boolean> {
  const when = formatDateTime(createdAt);
  if (!(await askToConfirm(deleteQuestion(when)))) return false;
  do {
    if (await deleteSession(id)) return true;
  } while (await askToConfirm(deleteAgainQuestion(when)));
  abandonChange(SESSIONS);
  return false;
}
