/** A `failure` or a `waiting` stays on screen for as long as it is true. The other kinds pass. */
export type Notice = { text: string; kind: 'done' | 'warning' | 'failure' | 'waiting' };

export const isLasting = ({ kind }: Notice): boolean => kind === 'failure' || kind === 'waiting';

const NOT_READ = 'Some saved data could not be read';

export const NOTICES = {
  saved: { kind: 'done', text: 'Saved to Progress' },
  deleted: { kind: 'done', text: 'Session deleted' },
  stillLoading: { kind: 'waiting', text: 'Still loading your saved data…' },
  stillSaving: { kind: 'waiting', text: 'Still saving…' },
  stillDeleting: { kind: 'waiting', text: 'Still deleting…' },
  damaged: { kind: 'warning', text: NOT_READ },
  unreadable: { kind: 'failure', text: NOT_READ },
  notSaved: { kind: 'failure', text: 'Could not save. Your result is still here. Tap Retry.' },
  leftUnsaved: { kind: 'failure', text: 'Could not save a result. Tap Retry on Progress.' },
  rangeNotSaved: { kind: 'failure', text: 'Could not save the range. Tap Done to try again.' },
  rangeUnchanged: { kind: 'warning', text: 'Could not save the range. It has not changed.' },
} satisfies Record<string, Notice>;
