import { create } from 'zustand';
import { deleteAgainQuestion, deleteQuestion, DISCARD_QUESTION, NEW_HISTORY_QUESTION, NOTICES } from '../content';
import type { Session } from '../types';
import { postNotice, sayIfSlow } from './noticeStore';
import { askToConfirm } from './overlayStore';
import { SESSIONS } from './storage/formats';
import { openRecord, type Outcome } from './storage/records';
import { oldestFirst, withSession } from './storage/retention';
import { withLaterFields } from './storage/schemas';

const history = openRecord(SESSIONS, (stored) => ({ sessions: oldestFirst(stored).map(withLaterFields) }));

export const { useStore: useHistoryStore, load: loadHistory } = history;

/** `failure` is that of the last try, and stays during the next. */
export type Save = { session: Session; busy: boolean; failure?: Outcome };

type Changes = { saves: ReadonlyMap<string, Save>; deletingIds: readonly string[]; lastSavedId: string | null };

/** What storage has not taken yet. A result stays here until it is stored or discarded, wherever the user goes. */
export const useChangesStore = create<Changes>(() => ({ saves: new Map(), deletingIds: [], lastSavedId: null }));

export const isBeingSaved = ({ id }: Session): boolean => useChangesStore.getState().saves.get(id)?.busy === true;

function keepSave(save: Save): void {
  useChangesStore.setState(({ saves }) => ({ saves: new Map(saves).set(save.session.id, save) }));
}

function forgetSave(id: string): void {
  useChangesStore.setState(({ saves }) => ({ saves: new Map([...saves].filter(([other]) => other !== id)) }));
}

/** A second try in a row that cannot read the history offers a new one, unless the user has gone elsewhere. */
export async function saveSession(session: Session, userIsWaiting = (): boolean => true): Promise<boolean> {
  if (isBeingSaved(session)) return false;
  const { failure } = useChangesStore.getState().saves.get(session.id) ?? {};
  const add = (replace: boolean) => history.change((stored) => withSession(stored, session), { replace });

  keepSave({ session, busy: true, failure });
  let outcome = await sayIfSlow(NOTICES.stillSaving, add(false));
  const staysUnreadable = outcome === 'unreadable' && failure === 'unreadable';
  if (staysUnreadable && userIsWaiting() && (await askToConfirm(NEW_HISTORY_QUESTION))) {
    outcome = await sayIfSlow(NOTICES.stillSaving, add(true));
  }

  if (outcome !== 'written') {
    keepSave({ session, busy: false, failure: outcome });
    return false;
  }
  forgetSave(session.id);
  useChangesStore.setState({ lastSavedId: session.id });
  postNotice(NOTICES.saved);
  return true;
}

/** Resolves to whether the user gave the result up. */
export async function confirmDiscard({ id }: Session): Promise<boolean> {
  const discarded = await askToConfirm(DISCARD_QUESTION);
  if (discarded) forgetSave(id);
  return discarded;
}

export async function deleteSession(id: string): Promise<boolean> {
  useChangesStore.setState(({ deletingIds }) => ({ deletingIds: [...deletingIds, id] }));
  const outcome = history.change((stored) => stored.filter((session) => session.id !== id));
  const deleted = (await sayIfSlow(NOTICES.stillDeleting, outcome)) === 'written';
  useChangesStore.setState(({ deletingIds }) => ({ deletingIds: deletingIds.filter((other) => other !== id) }));
  if (deleted) postNotice(NOTICES.deleted);
  return deleted;
}

/** Resolves to whether this deleted the session. A failure asks again, with Retry. */
export async function confirmAndDelete({ id, createdAt }: Session): Promise<boolean> {
  if (useChangesStore.getState().deletingIds.includes(id)) return false;
  if (!(await askToConfirm(deleteQuestion(createdAt)))) return false;
  do {
    if (await deleteSession(id)) return true;
  } while (await askToConfirm(deleteAgainQuestion(createdAt)));
  return false;
}
