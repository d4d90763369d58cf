import type { Session } from '../../src/types';
import { seededRandom } from './signals';

const DAY_MS = 86_400_000;

export function session(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session',
    createdAt: '2026-03-01T12:00:00.000Z',
    passageId: 'river-lane-1',
    medianHz: 170.4,
    p10Hz: 140.2,
    p90Hz: 215.7,
    spreadSemitones: 7.5,
    inRangePct: 62,
    voicedSec: 31.25,
    durationSec: 58.4,
    rangeLowHz: 145,
    rangeHighHz: 200,
    ...overrides,
  };
}

/** One session a day from 1 January 2024, oldest first, with the ids "s0", "s1" and so on. */
export function history(count: number): Session[] {
  const random = seededRandom(count);
  return Array.from({ length: count }, (_, day) => {
    const medianHz = 150 + (25 * day) / count + 14 * random();
    const [p10Hz, p90Hz] = [medianHz / (1.14 + 0.08 * random()), medianHz * (1.17 + 0.12 * random())];
    return session({
      id: `s${day}`,
      createdAt: new Date(Date.UTC(2024, 0, 1, 12) + day * DAY_MS).toISOString(),
      medianHz,
      p10Hz,
      p90Hz,
      spreadSemitones: Math.round(120 * Math.log2(p90Hz / p10Hz)) / 10,
      inRangePct: Math.round(55 + 15 * random()),
    });
  });
}

export const settings = (rangeLowHz: number, rangeHighHz: number) => ({
  rangeLowHz,
  rangeHighHz,
  micPromptShown: true,
  schemaVersion: 1,
});
