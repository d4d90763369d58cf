import type { Session } from '../types';
import { formatDateTime, formatHz } from './format';

export type Question = { title: string; detail: string; accept: string; decline: string };

export const DISCARD_QUESTION: Question = {
  title: 'Discard this result?',
  detail: 'It has not been saved. You can read again at any time.',
  accept: 'Discard',
  decline: 'Keep',
};

export const deleteQuestion = (createdAt: string): Question => ({
  title: 'Delete this session?',
  detail: `The session from ${formatDateTime(createdAt)} will be removed from Progress. You cannot undo this.`,
  accept: 'Delete',
  decline: 'Keep',
});

export const deleteAgainQuestion = (createdAt: string): Question => ({
  title: 'Could not delete the session',
  detail: `The session from ${formatDateTime(createdAt)} is still in Progress.`,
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

export const notSavedYet = ({ medianHz, createdAt }: Session, count: number): string =>
  `Not saved yet${count > 1 ? ` (1 of ${count})` : ''}: ${formatHz(medianHz)}, ${formatDateTime(createdAt)}`;
