import { create } from 'zustand';
import type { Notice } from '../content';

/** The toast to show. It is kept here since storage can fail before any screen is up. */
export const useNoticeStore = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function postNotice(notice: Notice): void {
  useNoticeStore.setState({ notice });
}

export function clearNotice(): void {
  useNoticeStore.setState({ notice: null });
}
