import { HOP_MS } from '../audioFormat';
import { semitonesBetween } from '../notes';

/** Speech does not stay on one pitch this long. */
const HELD_FRAMES = 1000 / HOP_MS;
/** Wide enough for a vibrato. */
const SWAY_SEMITONES = 1.5;

type NoteWatch = {
  add(hz: number): void;
  /** At a gap in the voice. */
  reset(): void;
  /** How many of the newest pitches make up a held note; 0 while there is none. */
  heldFrames(): number;
};

/** Tells a hum or a long vowel from speech, even where one runs into the other. */
export function createNoteWatch(): NoteWatch {
  let frames = 0;
  let meanHz = 0;

  return {
    add(hz) {
      if (frames > 0 && Math.abs(semitonesBetween(meanHz, hz)) > SWAY_SEMITONES) frames = 0;
      frames++;
      meanHz += (hz - meanHz) / frames;
    },
    reset: () => void (frames = 0),
    heldFrames: () => (frames >= HELD_FRAMES ? frames : 0),
  };
}
