/** A machine's tone. Its pitch is `cycleHz` or a multiple of that. */
export type SteadyTone = { cycleHz: number; levelDb: number };

/** What the detector knew about a voiced frame, so that a finished reading can be judged again. */
export type VoiceCues = {
  /** The same for all frames of one unbroken run of voice. */
  runId: number;
  levelDb: number;
  /** A voice moves in pitch, and a held note is one that moves only a little, at an even level. */
  motion: 'still' | 'moving' | 'held';
  /** The tone that was being subtracted. */
  overTone: SteadyTone | null;
};

export type PitchFrame = {
  /** The centre of the frame's window, counted in samples since the stream began. */
  tMs: number;
  hz: number | null;
  voiced: boolean;
  clarity: number;
  cues?: VoiceCues;
};

export type PitchRange = { lowHz: number; highHz: number };

export type PitchSpan = { medianHz: number; p10Hz: number; p90Hz: number };

export type ReadingSummary = PitchSpan & { spreadSemitones: number; inRangePct: number; voicedSec: number };
