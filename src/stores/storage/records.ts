import AsyncStorage from '@react-native-async-storage/async-storage';
import { NOTICES } from '../../content';
import { postNotice, withdrawFailure } from '../noticeStore';
import { exclusively } from './exclusiveAccess';
import type { RecordFormat } from './schemas';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The error is not logged, since it quotes the stored numbers.
    return undefined;
  }
}

async function read<T>(format: RecordFormat<T>): Promise<T> {
  const text = await AsyncStorage.getItem(format.key);
  withdrawFailure(format.key);
  if (text === null) return format.initial;

  const { value, damaged } = format.salvage(parseJson(text));
  if (damaged) {
    console.warn(`Dropped invalid data from "${format.key}"`);
    postNotice('damage', NOTICES.damaged);
    // Written back so that the notice comes once. What was salvaged is usable even if this fails.
    await AsyncStorage.setItem(format.key, JSON.stringify(value)).catch((error: unknown) =>
      console.warn(`Could not repair "${format.key}"`, error),
    );
  }
  return value;
}

/** Null when storage did not answer. It may answer next time, so nothing is reset. */
export function loadRecord<T>(format: RecordFormat<T>): Promise<T | null> {
  return exclusively(() => read(format)).catch((error: unknown) => {
    console.warn(`Could not read "${format.key}"`, error);
    postNotice(format.key, NOTICES.unreadable);
    return null;
  });
}

/** Changes what is stored, never what is in memory, so a failed or slow load cannot overwrite it. Null on failure. */
export function changeRecord<T>(format: RecordFormat<T>, change: (stored: T) => T): Promise<T | null> {
  return exclusively(async () => {
    const changed = change(await read(format));
    await AsyncStorage.setItem(format.key, JSON.stringify(changed));
    return changed;
  }).catch((error: unknown) => {
    console.warn(`Could not write "${format.key}"`, error);
    return null;
  });
}
