import { useEffect } from 'react';
import { create } from 'zustand';
import type { Notice } from '../content';

/** `edition` counts the changes. */
type Notices = { notices: readonly Notice[]; edition: number };

/** The toasts to show. They are kept here since damage can be found before any screen is up. */
export const useNoticeStore = create<Notices>(() => ({ notices: [], edition: 0 }));

function replace(isOver: (notice: Notice) => boolean, ...added: Notice[]): void {
  const { notices, edition } = useNoticeStore.getState();
  if (added.length === 0 && !notices.some(isOver)) return;
  useNoticeStore.setState({ notices: [...notices.filter((old) => !isOver(old)), ...added], edition: edition + 1 });
}

/** Replaces any earlier success. Problems stay. */
export function postNotice(notice: Notice): void {
  replace((old) => old === notice || old.kind === 'done', notice);
}

/** The only way that a failure's toast comes or goes. It cannot outlast the component that has its button. */
export function useFailureNotice(notice: Notice, shown: boolean): void {
  useEffect(() => {
    if (!shown) return;
    postNotice(notice);
    return () => replace((old) => old === notice);
  }, [notice, shown]);
}

/** Does nothing once newer notices have come, since they have not had their time. */
export function withdrawPassingNotices(edition: number): void {
  if (edition === useNoticeStore.getState().edition) replace(({ kind }) => kind !== 'failure');
}

/** Failures first, and the same words once, as when one storage key is damaged and the other fails. */
export function noticesToShow(notices: readonly Notice[]): Notice[] {
  const ordered = [...notices].sort((a, b) => Number(b.kind === 'failure') - Number(a.kind === 'failure'));
  return ordered.filter((notice) => ordered.find(({ text }) => text === notice.text) === notice);
}
