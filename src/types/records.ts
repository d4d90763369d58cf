import type { PitchRange, ReadingSummary } from './pitch';

export type Settings = {
  rangeLowHz: number;
  rangeHighHz: number;
  micPromptShown: boolean;
  schemaVersion: number;
  /** Done has been tapped in the Range sheet. */
  rangeChosen?: boolean;
};

/** What ended a reading, other than Stop. 'microphone' is a call, another app or a lost device. */
export const READING_CUT_OFFS = ['timeLimit', 'microphone', 'background', 'leftTab'] as const;
export type ReadingCutOff = (typeof READING_CUT_OFFS)[number];

export type Session = ReadingSummary & {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  passageId: string;
  durationSec: number;
  rangeLowHz: number;
  rangeHighHz: number;
  /** Absent after the user's own Stop, and in sessions from before it was kept. */
  endedBy?: ReadingCutOff;
};

export type Passage = { id: string; text: string };

const STEADY_FROM_VOICED_SEC = 10;

/** With so little voice, the numbers say more about the words that were read than about the speaker. */
export const isShortReading = (session: Session): boolean => session.voicedSec < STEADY_FROM_VOICED_SEC;

export const isPartialReading = (session: Session): boolean => session.endedBy !== undefined || isShortReading(session);

export function rangeOf(record: { rangeLowHz: number; rangeHighHz: number }): PitchRange {
  return { lowHz: record.rangeLowHz, highHz: record.rangeHighHz };
}
