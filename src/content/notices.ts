/** A `failure` stays on screen for as long as it is true and its button is there. The other kinds pass. */
export type Notice = { text: string; kind: 'done' | 'warning' | 'failure' };

const NOT_READ = 'Some saved data could not be read';

export const NOTICES = {
  saved: { kind: 'done', text: 'Saved to Progress' },
  deleted: { kind: 'done', text: 'Session deleted' },
  damaged: { kind: 'warning', text: NOT_READ },
  unreadable: { kind: 'failure', text: NOT_READ },
  notSaved: { kind: 'failure', text: 'Could not save. Your result is still here. Tap Retry.' },
  rangeNotSaved: { kind: 'failure', text: 'Could not save the range. Tap Done to try again.' },
  rangeUnchanged: { kind: 'warning', text: 'Could not save the range. It has not changed.' },
} satisfies Record<string, Notice>;
