export type PitchFrame = {
  /** The centre of the frame's window, counted in samples since the stream began. */
  tMs: number;
  hz: number | null;
  voiced: boolean;
  clarity: number;
};

export type PitchRange = { lowHz: number; highHz: number };

export type PitchSpan = { medianHz: number; p10Hz: number; p90Hz: number };

export type ReadingSummary = PitchSpan & { spreadSemitones: number; inRangePct: number; voicedSec: number };
