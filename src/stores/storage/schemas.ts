import { z } from 'zod';
import { FIRST_RANGE, isValidRange } from '../../pitch';
import { rangeOf, READING_CUT_OFFS, type Session, type Settings } from '../../types';

/** How one storage key is read. `damaged` means that something in it had to be dropped. */
export type RecordFormat<T> = {
  key: 'settings' | 'sessions';
  initial: T;
  salvage(json: unknown): { value: T; damaged: boolean };
};

// Far wider than anything measured: failing here deletes a session, so only what cannot be drawn fails.
const hz = z.number().min(20).max(2000);

const sessionSchema: z.ZodType<Session> = z.object({
  id: z.string().min(1),
  createdAt: z.iso.datetime({ offset: true }),
  passageId: z.string(),
  medianHz: hz,
  p10Hz: hz,
  p90Hz: hz,
  spreadSemitones: z.number().min(0),
  inRangePct: z.number().min(0).max(100),
  voicedSec: z.number().min(0),
  durationSec: z.number().min(0),
  rangeLowHz: hz,
  rangeHighHz: hz,
  endedBy: z.enum(READING_CUT_OFFS).optional(),
});

const settingsSchema: z.ZodType<Settings> = z
  .object({
    rangeLowHz: hz,
    rangeHighHz: hz,
    micPromptShown: z.boolean(),
    schemaVersion: z.literal(1),
    rangeChosen: z.boolean().optional(),
  })
  .refine((settings) => isValidRange(rangeOf(settings)));

export const SETTINGS: RecordFormat<Settings> = {
  key: 'settings',
  initial: { rangeLowHz: FIRST_RANGE.lowHz, rangeHighHz: FIRST_RANGE.highHz, micPromptShown: false, schemaVersion: 1 },
  salvage(json) {
    const { success, data } = settingsSchema.safeParse(json);
    return { value: data ?? SETTINGS.initial, damaged: !success };
  },
};

export const SESSIONS: RecordFormat<readonly Session[]> = {
  key: 'sessions',
  initial: [],
  salvage(json) {
    if (!Array.isArray(json)) return { value: [], damaged: true };
    const value = json.flatMap((entry) => sessionSchema.safeParse(entry).data ?? []);
    return { value, damaged: value.length < json.length };
  },
};
