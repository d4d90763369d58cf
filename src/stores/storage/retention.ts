import type { StoredSession } from './schemas';

const MAX_SESSIONS = 500;

export function oldestFirst(sessions: readonly StoredSession[]): StoredSession[] {
  return sessions
    .map((session) => ({ session, time: Date.parse(session.createdAt) }))
    .sort((a, b) => a.time - b.time)
    .map(({ session }) => session);
}

/** Trims before adding, so the added session stays even when the clock is behind the history. */
export function withSession(stored: readonly StoredSession[], added: StoredSession): StoredSession[] {
  const others = oldestFirst(stored.filter(({ id }) => id !== added.id));
  return oldestFirst([...others.slice(-(MAX_SESSIONS - 1)), added]);
}
