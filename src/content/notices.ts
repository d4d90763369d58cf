/** A `failure` stays on screen for as long as it is true. The other kinds pass. */
export type Notice = { text: string; kind: 'done' | 'warning' | 'failure' };

const NOT_READ = 'Some saved data could not be read';

export const NOTICES = {
  saved: { kind: 'done', text: 'Saved to Progress' },
  deleted: { kind: 'done', text: 'Session deleted' },
  damaged: { kind: 'warning', text: NOT_READ },
  unreadable: { kind: 'failure', text: NOT_READ },
  notSaved: { kind: 'failure', text: 'Could not save. Your result is still here. Tap Retry.' },
  notDeleted: { kind: 'failure', text: 'Could not delete the session. Try again.' },
  rangeNotSaved: { kind: 'failure', text: 'Could not save the range. Tap Done to try again.' },
} satisfies Record<string, Notice>;
