import AsyncStorage from '@react-native-async-storage/async-storage';
import { inTime } from '../../microphone';
import { createQueue, type Queue } from './exclusiveAccess';
import { STORAGE_ANSWER_MS, UnansweredError } from './patience';

/** Null is a key with nothing under it. */
export type Text = string | null;

/** One storage key. Every call ends in time, and an answer that comes after that does no harm. */
export type StoredText = {
  exclusively: Queue;
  read(): Promise<Text>;
  /** `before` goes on counting as stored if the write is not answered, even once it has landed. */
  write(text: string, before: Text): Promise<void>;
  /** Takes back a write that was not answered, whether it has landed since or is still to. */
  takeBack(): void;
};

const answered = <T>(call: Promise<T>): Promise<T> => inTime(call, STORAGE_ANSWER_MS, () => new UnansweredError());

export function openStoredText(key: string): StoredText {
  /**
   * What counts as stored, once a call has been late and storage can no longer be asked. That happens only on a
   * phone, where nothing else writes: in a browser the calls are immediate, and only the lock can hang.
   */
  let known: Text | undefined;
  let lastSent: Text | undefined;
  let lastLanded: Text | undefined;
  let writeEvents = 0;

  async function send(text: Text): Promise<void> {
    lastSent = text;
    writeEvents++;
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
    lastLanded = text;
    writeEvents++;
    // It came late, and may have landed on top of a newer one.
    if (text !== lastSent) restore(lastSent);
  }

  function restore(text: Text): void {
    send(text).catch((error: unknown) => console.warn(`Could not restore "${key}"`, error));
  }

  async function read(): Promise<Text> {
    if (known !== undefined) return known;
    const eventsBefore = writeEvents;
    const answer = AsyncStorage.getItem(key);
    return answered(answer).catch((error: unknown) => {
      // A late answer serves the next try, so storage that is only slow is never taken for unreadable.
      const keep = (text: Text): void => {
        if (known === undefined && writeEvents === eventsBefore) known = text;
      };
      answer.then(keep, () => {});
      throw error;
    });
  }

  async function write(text: string, before: Text): Promise<void> {
    try {
      if (known !== undefined && text === lastLanded) lastSent = text;
      else await answered(send(text));
      if (known !== undefined) known = text;
    } catch (error) {
      if (error instanceof UnansweredError) known = before;
      else lastSent = before;
      throw error;
    }
  }

  function takeBack(): void {
    if (known !== undefined && lastSent !== undefined) restore(known);
  }

  return { exclusively: createQueue(), read, write, takeBack };
}
