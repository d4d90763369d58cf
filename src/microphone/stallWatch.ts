const TICK_MS = 250;
const STALL_TICKS = 2000 / TICK_MS;

export type StallWatch = { feed(): void; cancel(): void };

/**
 * Calls back after two seconds without `feed`. It counts ticks and not the clock: a blocked JavaScript thread
 * wakes to a single tick, so the chunks queued behind it arrive in time.
 */
export function watchForStall(onStall: () => void): StallWatch {
  let idleTicks = 0;
  let timer = setTimeout(tick, TICK_MS);

  function tick(): void {
    if (++idleTicks >= STALL_TICKS) onStall();
    else timer = setTimeout(tick, TICK_MS);
  }

  return {
    feed: () => void (idleTicks = 0),
    cancel: () => clearTimeout(timer),
  };
}
