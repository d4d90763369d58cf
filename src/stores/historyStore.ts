import { create } from 'zustand';
import { deleteQuestion, formatDateTime, NOTICES } from '../content';
import type { Session } from '../types';
import { postNotice, withdrawFailure } from './noticeStore';
import { askToConfirm } from './overlayStore';
import { recoverPreferences } from './preferencesStore';
import { useReadingStore } from './readingStore';
import { SESSIONS } from './storage/formats';
import { changeRecord, loadRecord, type RecordStatus } from './storage/records';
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
  if (!adopt(await loadRecord(SESSIONS))) useHistoryStore.setState({ status: 'unreadable' });
}

/** Saving the same session again leaves one copy. */
export async function saveSession(session: Session): Promise<boolean> {
  const saved = adopt(await changeRecord(SESSIONS, (stored) => withSession(stored, session)));
  if (saved) useHistoryStore.setState({ lastSavedId: session.id });
  postNotice('save', saved ? NOTICES.saved : NOTICES.notSaved);
  return saved;
}

/** Saves the reading's result, but never against a range that only stands in for an unreadable one. */
export async function saveResult(): Promise<boolean> {
  const result = (await recoverPreferences()) && useReadingStore.getState().result;
  if (result) return saveSession(result);
  postNotice('save', NOTICES.notSaved);
  return false;
}

export async function deleteSession(id: string): Promise<boolean> {
  const deleted = adopt(await changeRecord(SESSIONS, (stored) => stored.filter((session) => session.id !== id)));
  postNotice('delete', deleted ? NOTICES.deleted : NOTICES.notDeleted);
  return deleted;
}

/** Resolves to whether the session is gone. */
export async function confirmAndDelete({ id, createdAt }: Session): Promise<boolean> {
  if (await askToConfirm(deleteQuestion(formatDateTime(createdAt)))) return deleteSession(id);
  withdrawFailure('delete');
  return false;
}
