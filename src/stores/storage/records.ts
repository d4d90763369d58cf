import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { NOTICES } from '../../content';
import { postNotice } from '../noticeStore';
import { exclusively } from './exclusiveAccess';
import { isFromNewerRelease, type RecordFormat, type Salvage, SETTINGS } from './formats';

/** After a read that threw. Storage does not say when it works again. */
const READ_AGAIN_MS = 3000;

/** `stored` is what was last read or written. */
type RecordState<T> = { status: 'loading' | 'ready' | 'unreadable'; stored: T };

export type Outcome = 'written' | 'unreadable' | 'unwritable';

type StoredRecord<T, View> = {
  useStore: UseBoundStore<StoreApi<RecordState<T> & View>>;
  load(): Promise<void>;
  /** Reads first, so that nothing unseen is written over. If that fails, `replace` edits the last value read instead. */
  change(edit: (stored: T) => T, options?: { replace: boolean }): Promise<Outcome>;
};

const wholeRecord = <T>({ toJson }: RecordFormat<T>, value: T): Salvage<T> => ({
  value,
  whole: true,
  withUnread: toJson,
});

const logFailure = (action: 'read' | 'write', key: string) => (error: unknown) =>
  void console.warn(`Could not ${action} "${key}"`, error);

const write = (key: string, json: unknown): Promise<void> => AsyncStorage.setItem(key, JSON.stringify(json));

async function read<T>(format: RecordFormat<T>): Promise<Salvage<T>> {
  const text = await AsyncStorage.getItem(format.key);
  const found = text === null ? wholeRecord(format, format.empty) : format.salvage(text);
  if (!found.whole) {
    postNotice(NOTICES.damaged);
    // What looks broken to this release may be in order for a newer one.
    if (await AsyncStorage.getItem(SETTINGS.key).then(isFromNewerRelease, () => true)) return found;
    console.warn(`Dropped invalid data from "${format.key}"`);
    // So that the notice comes once.
    await write(format.key, format.toJson(found.value)).catch(logFailure('write', format.key));
  }
  return wholeRecord(format, found.value);
}

/** One storage key, and the store that shows it. Its calls are waited for, however long they take. */
export function openRecord<T, View>(format: RecordFormat<T>, viewOf: (stored: T) => View): StoredRecord<T, View> {
  const stateOf = (status: RecordState<T>['status'], stored: T) => ({ status, stored, ...viewOf(stored) });
  const useStore = create(() => stateOf('loading', format.empty));
  const isUnreadable = (): boolean => useStore.getState().status === 'unreadable';
  let nextRead: ReturnType<typeof setTimeout> | undefined;

  async function readAndShow(): Promise<Salvage<T>> {
    const found = await read(format);
    useStore.setState(stateOf('ready', found.value));
    return found;
  }

  async function load(): Promise<void> {
    await exclusively(readAndShow).catch((error: unknown) => {
      if (!isUnreadable()) logFailure('read', format.key)(error);
      useStore.setState((state) => ({ ...state, status: 'unreadable' }));
      clearTimeout(nextRead);
      nextRead = setTimeout(() => isUnreadable() && load(), READ_AGAIN_MS);
    });
  }

  async function readAndWrite(edit: (stored: T) => T, replace?: boolean): Promise<Outcome> {
    let found = await readAndShow().catch(logFailure('read', format.key));
    if (replace && !found?.withUnread) found = wholeRecord(format, useStore.getState().stored);
    if (!found?.withUnread) return 'unreadable';
    const edited = edit(found.value);
    await write(format.key, found.withUnread(edited));
    useStore.setState(stateOf('ready', edited));
    return 'written';
  }

  async function change(edit: (stored: T) => T, options?: { replace: boolean }): Promise<Outcome> {
    const outcome = exclusively(() => readAndWrite(edit, options?.replace));
    return (await outcome.catch(logFailure('write', format.key))) ?? 'unwritable';
  }

  return { useStore, load, change };
}
