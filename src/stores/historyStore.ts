import { create } from 'zustand';
import { deleteQuestion, formatDateTime, NOTICES } from '../content';
import type { Session } from '../types';
import { postNotice, withdrawFailure } from './noticeStore';
import { askToConfirm } from './overlayStore';
import { changeRecord, loadRecord } from './storage/records';
import { oldestFirst, withSession } from './storage/retention';
import { SESSIONS } from './storage/schemas';

type History = {
  status: 'loading' | 'ready' | 'unreadable';
  /** Oldest first. */
  sessions: readonly Session[];
};

export const useHistoryStore = create<History>(() => ({ status: 'loading', sessions: [] }));

function adopt(stored: readonly Session[] | null): boolean {
  if (stored) useHistoryStore.setState({ status: 'ready', sessions: oldestFirst(stored) });
  return stored !== null;
}

export async function loadHistory(): Promise<void> {
  if (!adopt(await loadRecord(SESSIONS))) useHistoryStore.setState({ status: 'unreadable' });
}

/** Saving the same session again leaves one copy. */
export async function saveSession(session: Session): Promise<boolean> {
  const saved = adopt(await changeRecord(SESSIONS, (stored) => withSession(stored, session)));
  postNotice('save', saved ? NOTICES.saved : NOTICES.notSaved);
  return saved;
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
