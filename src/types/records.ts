import type { PitchRange, ReadingSummary } from './pitch';

export type Settings = { rangeLowHz: number; rangeHighHz: number; micPromptShown: boolean; schemaVersion: 1 };

export type Session = ReadingSummary & {
  id: string;
  /** ISO 8601. */
  createdAt: string;
  passageId: string;
  durationSec: number;
  rangeLowHz: number;
  rangeHighHz: number;
};

export type Passage = { id: string; text: string };

export function rangeOf(record: Settings | Session): PitchRange {
  return { lowHz: record.rangeLowHz, highHz: record.rangeHighHz };
}
