export type Notice = { text: string; kind: 'done' | 'problem' };

export const NOTICES = {
  saved: { kind: 'done', text: 'Saved to Progress' },
  deleted: { kind: 'done', text: 'Session deleted' },
  unreadable: { kind: 'problem', text: 'Some saved data could not be read' },
  notSaved: { kind: 'problem', text: 'Could not save. Your result is still here. Tap Retry.' },
  notDeleted: { kind: 'problem', text: 'Could not delete the session. Try again.' },
  rangeNotSaved: { kind: 'problem', text: 'Could not save the range. Tap Done to try again.' },
} satisfies Record<string, Notice>;
