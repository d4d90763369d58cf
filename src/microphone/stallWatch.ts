const TICK_MS = 250;

export type StallWatch = { feed(): void; cancel(): void };

/**
 * Calls back after `limitMs` without `feed`. It counts ticks and not the clock: a blocked JavaScript thread
 * wakes to a single tick, so whatever is queued behind it arrives in time.
 */
export function watchForStall(limitMs: number, onStall: () => void): StallWatch {
  let idleTicks = 0;
  let timer = setTimeout(tick, TICK_MS);

  function tick(): void {
    if (++idleTicks * TICK_MS >= limitMs) onStall();
    else timer = setTimeout(tick, TICK_MS);
  }

  return {
    feed: () => void (idleTicks = 0),
    cancel: () => clearTimeout(timer),
  };
}
