import { NOTICES } from '../../content';
import { postNotice } from '../noticeStore';
import { type RecordFormat, type Salvage, SETTINGS, withDefaults } from './formats';
import { SCHEMA_VERSION } from './schemas';
import { openStoredText, type StoredText, type Text } from './storedText';

export type RecordStatus = 'loading' | 'ready' | 'unreadable';

/** `whole` is false while a part that could not be read stays in storage. */
type Found<T> = Salvage<T> & { text: Text };

type Key = RecordFormat<unknown>['key'];

const openKeys = (): Record<Key, StoredText> => ({
  settings: openStoredText('settings'),
  sessions: openStoredText('sessions'),
});

let keys = openKeys();
let loading: Partial<Record<Key, Promise<unknown>>> = {};

/** At launch, nothing is known of storage and nothing waits on it. */
export function openRecords(): void {
  keys = openKeys();
  loading = {};
}

function wholeRecord<T>({ toJson }: RecordFormat<T>, value: T, text: Text = JSON.stringify(toJson(value))): Found<T> {
  return { value, text, whole: true, withUnread: toJson };
}

function mayBeFromNewerRelease(): Promise<boolean> {
  const isNewer = (text: Text): boolean =>
    withDefaults(SETTINGS.salvage(text ?? '').value).schemaVersion > SCHEMA_VERSION;
  return keys.settings.read().then(isNewer, () => true);
}

async function read<T>(format: RecordFormat<T>): Promise<Found<T>> {
  const text = await keys[format.key].read();
  if (text === null) return wholeRecord(format, format.empty, text);
  const salvage = format.salvage(text);
  if (salvage.whole) return wholeRecord(format, salvage.value, text);
  // What looks broken to this release may be in order for a newer one.
  if (await mayBeFromNewerRelease()) return { ...salvage, text };

  console.warn(`Dropped invalid data from "${format.key}"`);
  postNotice(NOTICES.damaged);
  const repaired = wholeRecord(format, salvage.value);
  // Written back so that the notice comes once. What was salvaged is usable even if this fails.
  await keys[format.key]
    .write(repaired.text!, text)
    .catch((error: unknown) => console.warn(`Could not repair "${format.key}"`, error));
  return repaired;
}

/**
 * Null when storage failed or hung. It may work next time, so nothing is reset.
 * Callers share a load that is under way, so that tries at a hung key do not pile up in front of a save.
 */
export function loadRecord<T>(format: RecordFormat<T>, status: RecordStatus): Promise<T | null> {
  async function load(): Promise<T | null> {
    try {
      const { value, whole } = await keys[format.key].exclusively(() => read(format));
      if (!whole) postNotice(NOTICES.damaged);
      return value;
    } catch (error) {
      if (status !== 'unreadable') console.warn(`Could not read "${format.key}"`, error);
      return null;
    } finally {
      delete loading[format.key];
    }
  }
  return (loading[format.key] ??= load()) as Promise<T | null>;
}

/**
 * Changes what is stored, never what is in memory, so a failed or slow load cannot overwrite it. Null on failure.
 * What cannot be read is replaced only if `askToRestart` gives a value to start from, and it still cannot be read then.
 */
export async function changeRecord<T>(
  format: RecordFormat<T>,
  change: (stored: T) => T,
  askToRestart?: () => Promise<T | null>,
): Promise<T | null> {
  const key = keys[format.key];

  /** Null if nothing can be added to what is stored. */
  async function attempt(restartFrom: T | null): Promise<T | null> {
    let found = await read(format).catch((error: unknown) => console.warn(`Could not read "${format.key}"`, error));
    if (restartFrom && !found?.withUnread) found = wholeRecord(format, found?.value ?? restartFrom);
    if (!found?.withUnread) return null;
    const changed = change(found.value);
    await key.write(JSON.stringify(found.withUnread(changed)), found.text);
    return changed;
  }

  try {
    const changed = await key.exclusively(() => attempt(null));
    const restartFrom = !changed && (await askToRestart?.());
    return restartFrom ? await key.exclusively(() => attempt(restartFrom)) : changed;
  } catch (error) {
    console.warn(`Could not write "${format.key}"`, error);
    return null;
  }
}

/** For when the user moves on from a change. If it hung, it must not take effect after all. */
export function abandonChange({ key }: { key: Key }): void {
  const { exclusively, takeBack } = keys[key];
  exclusively(async () => takeBack()).catch(() => {});
}
