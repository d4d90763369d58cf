/** Storage answers in milliseconds. This is as long as a splash or a dead button can be borne. */
export const STORAGE_ANSWER_MS = 3000;

export class UnansweredError extends Error {
  constructor() {
    super('Storage did not answer');
  }
}
