import { FIRST_RANGE } from '../../pitch';
import type { Settings } from '../../types';
import { parseJson, wholeEntries, wholeFields } from './brokenJson';
import { isSession, SCHEMA_VERSION, SETTINGS_PARTS, type StoredSession } from './schemas';

export type Salvage<T> = {
  /** All that could be read. */
  value: T;
  /** False when something else was there too, or was missing. */
  whole: boolean;
  /** The JSON for a changed value, beside all that could not be read. Null if the two cannot be joined. */
  withUnread: ((changed: T) => unknown) | null;
};

/** How one storage key is read and written. */
export type RecordFormat<T> = {
  key: 'settings' | 'sessions';
  empty: T;
  salvage(text: string): Salvage<T>;
  toJson(value: T): unknown;
};

const FIRST_SETTINGS: Settings = {
  rangeLowHz: FIRST_RANGE.lowHz,
  rangeHighHz: FIRST_RANGE.highHz,
  micPromptShown: false,
  schemaVersion: SCHEMA_VERSION,
};

export const withDefaults = (stored: Partial<Settings>): Settings => ({ ...FIRST_SETTINGS, ...stored });

const isObject = (json: unknown): json is object => typeof json === 'object' && json !== null && !Array.isArray(json);

export const SETTINGS: RecordFormat<Partial<Settings>> = {
  key: 'settings',
  empty: {},
  salvage(text) {
    const json = parseJson(text);
    const found = isObject(json) ? json : wholeFields(text);
    const broken = SETTINGS_PARTS.flatMap(({ fields, schema }) => (schema.safeParse(found).success ? [] : fields));
    return {
      value: Object.fromEntries(Object.entries(found).filter(([name]) => !broken.includes(name))),
      whole: found === json && broken.length === 0,
      withUnread: (changed) => ({ ...found, ...changed }),
    };
  },
  toJson: withDefaults,
};

export const isFromNewerRelease = (settings: string | null): boolean =>
  withDefaults(SETTINGS.salvage(settings ?? '').value).schemaVersion > SCHEMA_VERSION;

/** A twin's new id depends only on what is stored, so every read agrees on it until a write stores it. */
function withOwnIds(sessions: readonly StoredSession[]): StoredSession[] {
  const taken = new Set(sessions.map(({ id }) => id));
  const seen = new Set<string>();
  return sessions.map((session) => {
    let { id } = session;
    if (seen.has(id)) while (taken.has(id)) id += '+';
    seen.add(id);
    taken.add(id);
    return id === session.id ? session : { ...session, id };
  });
}

export const SESSIONS: RecordFormat<readonly StoredSession[]> = {
  key: 'sessions',
  empty: [],
  salvage(text) {
    const json = parseJson(text);
    const entries = Array.isArray(json) ? json : null;
    const sessions = entries ? entries.filter(isSession) : wholeEntries(text, isSession);
    return {
      value: withOwnIds(sessions),
      whole: sessions.length === entries?.length,
      withUnread: entries && ((changed) => [...entries.filter((entry) => !isSession(entry)), ...changed]),
    };
  },
  toJson: (sessions) => sessions,
};
