import { create } from 'zustand';
import type { Notice } from '../content';

/** What a notice is about: a write, damage that was found, or the reading of a storage key. */
type Subject = 'save' | 'delete' | 'range' | 'damage' | 'settings' | 'sessions';

type PostedNotice = Notice & { subject: Subject };

/** `edition` counts the changes. */
type Notices = { notices: readonly PostedNotice[]; edition: number };

/** The toasts to show. They are kept here since storage can fail before any screen is up. */
export const useNoticeStore = create<Notices>(() => ({ notices: [], edition: 0 }));

function replace(isOver: (notice: PostedNotice) => boolean, ...added: PostedNotice[]): void {
  const { notices, edition } = useNoticeStore.getState();
  if (added.length === 0 && !notices.some(isOver)) return;
  useNoticeStore.setState({ notices: [...notices.filter((old) => !isOver(old)), ...added], edition: edition + 1 });
}

/** Replaces what was said of the same subject, and any earlier success. Other problems stay. */
export function postNotice(subject: Subject, notice: Notice): void {
  replace((old) => old.subject === subject || old.kind === 'done', { ...notice, subject });
}

export function hasFailure(subject: Subject): boolean {
  return useNoticeStore.getState().notices.some((notice) => notice.kind === 'failure' && notice.subject === subject);
}

export function withdrawFailure(subject: Subject): void {
  if (hasFailure(subject)) replace((old) => old.subject === subject);
}

/** Does nothing once newer notices have come, since they have not had their time. */
export function withdrawPassingNotices(edition: number): void {
  if (edition === useNoticeStore.getState().edition) replace(({ kind }) => kind !== 'failure');
}

/** Failures first, and the same words once, as when both storage keys fail. */
export function noticesToShow(notices: readonly Notice[]): Notice[] {
  const ordered = [...notices].sort((a, b) => Number(b.kind === 'failure') - Number(a.kind === 'failure'));
  return ordered.filter((notice) => ordered.find(({ text }) => text === notice.text) === notice);
}
