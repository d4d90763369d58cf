import { useEffect } from 'react';
import { create } from 'zustand';
import { isLasting, type Notice } from '../content';

/** Storage usually answers in milliseconds. After this long it is called slow, and is still waited for. */
const SLOW_MS = 2000;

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

export function sayIfSlow<T>(notice: Notice, work: Promise<T>): Promise<T> {
  // A copy, since other work may be waiting under the same words.
  const own = { ...notice };
  const timer = setTimeout(() => postNotice(own), SLOW_MS);
  return work.finally(() => {
    clearTimeout(timer);
    replace((old) => old === own);
  });
}

export const useStorageIsSlow = (): boolean =>
  useNoticeStore(({ notices }) => notices.some(({ kind }) => kind === 'waiting'));

/** Does nothing once newer notices have come, since they have not had their time. */
export function withdrawPassingNotices(edition: number): void {
  if (edition === useNoticeStore.getState().edition) replace((old) => !isLasting(old));
}
