import type { PitchRange, ReadingSummary } from '../types';
import { formatHz, formatPercent, formatRange, formatSeconds, formatSemitones, formatSpan } from './format';

/** A phrase passes through its pitches at even intervals. */
export type ExamplePhrase = { startMs: number; endMs: number; throughHz: readonly number[] };

/** The made-up voice in the Guide's drawings. Its figures are computed like any reading's. */
export const EXAMPLE_VOICE = {
  durationMs: 6200,
  phrases: [
    { startMs: 100, endMs: 1700, throughHz: [150, 190, 168, 222, 176, 160] },
    { startMs: 2700, endMs: 3900, throughHz: [165, 205, 158, 172, 138] },
    { startMs: 4900, endMs: 6100, throughHz: [178, 152, 164, 132, 122] },
  ] satisfies ExamplePhrase[],
  gapNames: ['pause', '“sss”'],
  range: { lowHz: 140, highHz: 190 } satisfies PitchRange,
  axis: { lowHz: 104, highHz: 250 } satisfies PitchRange,
  notesHz: [110, 130.81, 164.81, 220],
};

export const EXAMPLE_LABELS = {
  tag: 'Example voice',
  p10: 'P10',
  p90: 'P90',
  median: 'median',
  half: '50%',
};

export type DrawnTopic = 'hertz' | 'median' | 'percentiles' | 'spread' | 'timeInRange' | 'voiced';

/** Each caption also stands in for its drawing. */
export function exampleCaptions(example: ReadingSummary, medianNote: string): Record<DrawnTopic, string> {
  return {
    hertz: `Hertz on the left, notes on the right. This voice moves around ${formatHz(example.medianHz)}, near ${medianNote}.`,
    median: `The median is ${formatHz(example.medianHz)}. The voice spends half its time above it and half below.`,
    percentiles: `P10–P90 is ${formatSpan(example)}. Only the highest and lowest moments lie outside.`,
    spread: `Each step of the ladder is one semitone. From P10 to P90 is ${formatSemitones(example.spreadSemitones)}.`,
    timeInRange: `With a range of ${formatRange(EXAMPLE_VOICE.range)}, the line is inside the band for ${formatPercent(example.inRangePct)} of its time.`,
    voiced: `A pause and a “sss” leave gaps. Of ${formatSeconds(EXAMPLE_VOICE.durationMs / 1000)} in all, ${formatSeconds(example.voicedSec)} are voiced.`,
  };
}
