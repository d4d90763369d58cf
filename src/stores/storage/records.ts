import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOTICES } from '../../content';
import { hasFailure, postNotice, withdrawFailure } from '../noticeStore';
import { exclusively } from './exclusiveAccess';
import { type RecordFormat, SETTINGS, withDefaults } from './formats';
import { SCHEMA_VERSION } from './schemas';

export type RecordStatus = 'loading' | 'ready' | 'unreadable';

/** `withUnread` is there when a part could not be read and has to be kept all the same. */
type Found<T> = { value: T; withUnread?(changed: T): unknown };

async function isFromNewerRelease(): Promise<boolean> {
  const text = await AsyncStorage.getItem(SETTINGS.key);
  return withDefaults(SETTINGS.salvage(text ?? '').value).schemaVersion > SCHEMA_VERSION;
}

async function read<T>(format: RecordFormat<T>): Promise<Found<T>> {
  const text = await AsyncStorage.getItem(format.key);
  if (text === null) return { value: format.empty };
  const { value, whole, withUnread } = format.salvage(text);
  if (whole) return { value };
  // What looks broken to this release may be in order for a newer one.
  if (await isFromNewerRelease()) return { value, withUnread };

  console.warn(`Dropped invalid data from "${format.key}"`);
  postNotice('damage', NOTICES.damaged);
  // Written back so that the notice comes once. What was salvaged is usable even if this fails.
  await AsyncStorage.setItem(format.key, JSON.stringify(format.toJson(value))).catch((error: unknown) =>
    console.warn(`Could not repair "${format.key}"`, error),
  );
  return { value };
}

/** Null when storage did not answer. It may answer next time, so nothing is reset. */
export function loadRecord<T>(format: RecordFormat<T>): Promise<T | null> {
  return exclusively(async () => {
    const { value, withUnread } = await read(format);
    withdrawFailure(format.key);
    if (withUnread) postNotice('damage', NOTICES.damaged);
    return value;
  }).catch((error: unknown) => {
    // Told once, however often it is tried again.
    if (hasFailure(format.key)) return null;
    console.warn(`Could not read "${format.key}"`, error);
    postNotice(format.key, NOTICES.unreadable);
    return null;
  });
}

/** Changes what is stored, never what is in memory, so a failed or slow load cannot overwrite it. Null on failure. */
export function changeRecord<T>(format: RecordFormat<T>, change: (stored: T) => T): Promise<T | null> {
  return exclusively(async () => {
    const { value, withUnread: toJson = format.toJson } = await read(format);
    const changed = change(value);
    await AsyncStorage.setItem(format.key, JSON.stringify(toJson(changed)));
    withdrawFailure(format.key);
    return changed;
  }).catch((error: unknown) => {
    console.warn(`Could not write "${format.key}"`, error);
    return null;
  });
}
