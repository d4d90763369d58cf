/** A frequency that has been in the sound for seconds, such as a motor's. Its power is that in the narrow band. */
export type SpectralLine = { hz: number; power: number };

/**
 * What the detector knew at one frame about its run: up to half a second of unbroken pitch, or about a syllable. A
 * reading is judged by each run's last cues.
 */
export type RunCues = {
  id: number;
  frames: number;
  /** Includes those of the runs that it continues. */
  unbrokenFrames: number;
  /** The mean of its frames' pitches. */
  hz: number;
  /** The mean of their levels. */
  levelDb: number;
  /** The mean of their powers in the narrow band, to compare with a line's. */
  power: number;
  /** Its pitch has moved as a voice's does. */
  hasMoved: boolean;
  /** Its pitch repeats itself more exactly than a voice's can. */
  isExact: boolean;
  /** The strongest line, if the run is little more than lines. That is a machine or a held note. */
  steadyLine: SpectralLine | null;
  /** The lines that are known for a machine's, because they went on under a voice. */
  machineLines: readonly SpectralLine[];
};

export type PitchFrame = {
  /** The centre of the frame's window, counted in samples since the stream began. */
  tMs: number;
  hz: number | null;
  voiced: boolean;
  clarity: number;
  /** Only a voiced frame has them. */
  cues?: RunCues;
};

export type PitchRange = { lowHz: number; highHz: number };

export type PitchSpan = { medianHz: number; p10Hz: number; p90Hz: number };

export type ReadingSummary = PitchSpan & { spreadSemitones: number; inRangePct: number; voicedSec: number };
