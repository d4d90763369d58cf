export type Question = { title: string; detail: string; accept: string; decline: string };

export const DISCARD_QUESTION: Question = {
  title: 'Discard this result?',
  detail: 'It has not been saved. You can read again at any time.',
  accept: 'Discard',
  decline: 'Keep',
};

export const deleteQuestion = (when: string): Question => ({
  title: 'Delete this session?',
  detail: `The session from ${when} will be removed from Progress. You cannot undo this.`,
  accept: 'Delete',
  decline: 'Keep',
});

export const deleteAgainQuestion = (when: string): Question => ({
  title: 'Could not delete the session',
  detail: `The session from ${when} is still in Progress.`,
  accept: 'Retry',
  decline: 'Keep',
});

export const NEW_HISTORY_QUESTION: Question = {
  title: 'Start a new history?',
  detail:
    'This erases the sessions that cannot be read, so that saving works again. You cannot undo it. Your result, and any session that Progress shows, are kept.',
  accept: 'Replace',
  decline: 'Cancel',
};

export const STARTING_RANGE_QUESTION: Question = {
  title: 'Save with this range?',
  detail: 'Your saved range cannot be read. The result can be saved with the range that it shows now.',
  accept: 'Save',
  decline: 'Cancel',
};
