import {
  CHUNK_SAMPLES,
  createLiveMonitor,
  createPitchTracker,
  type LiveSnapshot,
  SAMPLE_RATE_HZ,
} from '../../src/pitch';

export const CHUNK_MS = (1000 * CHUNK_SAMPLES) / SAMPLE_RATE_HZ;

/** What Live shows from the end of a chunk, `heardMs` into the sound. */
export type Sight = LiveSnapshot & { heardMs: number };

/** Plays a sound to Live's engine, chunk by chunk. */
export function watchLive(sound: Float32Array, chunkSamples = CHUNK_SAMPLES): Sight[] {
  const monitor = createLiveMonitor();
  const tracker = createPitchTracker(monitor.add);
  return Array.from({ length: Math.floor(sound.length / chunkSamples) }, (_, index) => {
    const end = (index + 1) * chunkSamples;
    tracker.push(sound.subarray(end - chunkSamples, end));
    return { ...monitor.snapshot(), heardMs: (1000 * end) / SAMPLE_RATE_HZ };
  });
}

/** How long each number stood before another, or the dash, took its place. */
export function standingTimesMs(sights: Sight[]): number[] {
  const changes = sights.filter(({ shownHz }, index) => shownHz !== sights[index - 1]?.shownHz);
  return changes
    .slice(1)
    .flatMap(({ heardMs }, index) => (changes[index].shownHz ? heardMs - changes[index].heardMs : []));
}

/** From `sinceMs` until the number is first within half a semitone of `hz`. */
export function delayUntilShownMs(sights: Sight[], hz: number, sinceMs: number): number {
  const arrival = sights.find(
    ({ heardMs, shownHz }) => heardMs > sinceMs && shownHz && Math.abs(12 * Math.log2(shownHz / hz)) < 0.5,
  );
  return (arrival?.heardMs ?? Infinity) - sinceMs;
}
