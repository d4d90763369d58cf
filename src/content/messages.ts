export const TOO_SHORT = 'Not enough voiced speech (needs 3 s). Try again.';

export const HINTS = {
  shortReading: 'Reading the whole passage gives steadier numbers.',
};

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
