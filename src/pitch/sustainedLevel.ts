/** Longer than a ring, a laugh or a warm-up note, and far shorter than the passage. */
const SUSTAINED_SEC = 10;
/** Until there are enough seconds, this share of them has to do. */
const SUSTAINED_SHARE = 1 / 3;

export type SustainedLevel = {
  /** Takes each syllable of a voice, in order. */
  add(tMs: number, levelDb: number): void;
  /** −Infinity until a voice has been heard. */
  db(): number;
};

/** Keeps the highest peaks, highest first. */
function withPeak(peaks: number[], peakDb: number): number[] {
  if (peakDb <= peaks[SUSTAINED_SEC - 1]) return peaks;
  return [...peaks, peakDb].sort((one, other) => other - one).slice(0, SUSTAINED_SEC);
}

/** How loud the voice at the microphone is: the level that its syllables reach in second after second. */
export function createSustainedLevel(): SustainedLevel {
  let earlierPeaks: number[] = [];
  let peakDb = -Infinity;
  let second = -1;
  let secondsWithVoice = 0;

  return {
    add(tMs, levelDb) {
      if (Math.floor(tMs / 1000) !== second) {
        earlierPeaks = withPeak(earlierPeaks, peakDb);
        peakDb = -Infinity;
        second = Math.floor(tMs / 1000);
        secondsWithVoice++;
      }
      peakDb = Math.max(peakDb, levelDb);
    },
    db() {
      const rank = Math.min(SUSTAINED_SEC - 1, Math.floor(SUSTAINED_SHARE * secondsWithVoice));
      return withPeak(earlierPeaks, peakDb)[rank];
    },
  };
}
