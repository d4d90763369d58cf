let lastTurn: Promise<unknown> = Promise.resolve();

/** Runs tasks one at a time, in the order given. */
export function exclusively<T>(task: () => Promise<T>): Promise<T> {
  const turn = lastTurn.then(task);
  lastTurn = turn.catch(() => {});
  return turn;
}

/** Nothing else writes to an app's storage on a phone. */
export function onOutsideWrite(_listener: () => void): () => void {
  return () => {};
}
