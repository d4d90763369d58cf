import { z } from 'zod/v3';
import { isValidRange } from '../../pitch';
import { rangeOf, READING_CUT_OFFS, type Session } from '../../types';

/** The format that this release writes. It is stored in `settings`, and covers both keys. */
export const SCHEMA_VERSION = 1;

/** A session as stored, with whatever a newer release has added. */
export type StoredSession = Omit<Session, 'endedBy'> & { endedBy?: unknown };

// Far wider than anything measured: failing here deletes a session, so only what is impossible fails.
const hz = z.number().min(20).max(2000);
const amount = z.number().finite().min(0);
const ROUNDING = { hz: 0.001, sec: 1 };

/**
 * All that a session must have. NEVER add a field or tighten a rule here: every older session would be dropped.
 * A later field is optional and is read in `withLaterFields`, where a value that does not fit counts as absent.
 */
const firstReleaseSession = z
  .object({
    id: z.string().min(1),
    createdAt: z
      .string()
      .datetime({ offset: true })
      .refine((date) => !Number.isNaN(Date.parse(date))),
    passageId: z.string(),
    medianHz: hz,
    p10Hz: hz,
    p90Hz: hz,
    spreadSemitones: amount,
    inRangePct: amount.max(100),
    voicedSec: amount,
    durationSec: amount,
    rangeLowHz: hz,
    rangeHighHz: hz,
  })
  .refine(
    ({ p10Hz, medianHz, p90Hz, rangeLowHz, rangeHighHz, voicedSec, durationSec }) =>
      p10Hz <= medianHz + ROUNDING.hz &&
      medianHz <= p90Hz + ROUNDING.hz &&
      rangeLowHz < rangeHighHz &&
      voicedSec <= durationSec + ROUNDING.sec,
  );

/** Only checks. The entry itself is what gets stored again, so it loses nothing that this release does not know. */
export const isSession = (entry: unknown): entry is StoredSession => firstReleaseSession.safeParse(entry).success;

export function withLaterFields(stored: StoredSession): Session {
  return { ...stored, endedBy: READING_CUT_OFFS.find((known) => known === stored.endedBy) };
}

const range = z.object({ rangeLowHz: hz, rangeHighHz: hz }).refine((edges) => isValidRange(rangeOf(edges)));

/** The parts that `settings` must have. A broken one loses only its `fields`. No schema here may gain a field either. */
export const SETTINGS_PARTS = [
  { fields: ['rangeLowHz', 'rangeHighHz', 'rangeChosen'], schema: range },
  { fields: ['micPromptShown'], schema: z.object({ micPromptShown: z.boolean() }) },
  { fields: ['schemaVersion'], schema: z.object({ schemaVersion: z.number().min(SCHEMA_VERSION) }) },
];
