import type { PitchRange, PitchSpan } from '../types';
import { formatHz, formatRange, formatSpan } from './format';

export const ACTIONS = {
  start: 'Start',
  stop: 'Stop',
  retry: 'Retry',
  save: 'Save',
  discard: 'Discard',
  delete: 'Delete',
  done: 'Done',
  back: 'Back',
};

export const LIVE = {
  title: 'Live',
  idle: 'Tap Start, then speak',
  listening: 'Listening…',
  status: {
    inside: (): string => 'In range',
    above: (byHz: number): string => `Above range by ${formatHz(byHz)}`,
    below: (byHz: number): string => `Below range by ${formatHz(byHz)}`,
  },
  sayPitch: 'Say the current pitch',
  traceSpan: 'Hz, last 8 seconds',
  describeTrace: (range: PitchRange): string =>
    `Pitch over the last 8 seconds, as a line with gaps where there is no voice. Your range, ${formatRange(range)}, lies behind it.`,
};

export const READ = {
  title: 'Read',
  instruction: 'Read aloud at your usual pace',
  moreBelow: 'Scroll for the rest',
  elapsed: 'Time',
  voiced: 'Voiced',
  pitch: 'Pitch',
  describeDot: 'A dot that follows your pitch while you read',
};

export const RESULT = {
  title: 'Result',
  savedTitle: 'Session',
  median: 'Median pitch',
  span: 'P10–P90',
  spread: 'Spread',
  inRange: 'Time in range',
  voiced: 'Voiced time',
  duration: 'Duration',
  range: 'Range used',
  explainHint: 'Explains this in the Guide',
  describePicture: (span: PitchSpan, range: PitchRange): string =>
    `A bar over P10–P90, ${formatSpan(span)}, with a dot at the median, ${formatHz(span.medianHz)}. The range, ${formatRange(range)}, lies behind it.`,
};

export const LEGEND = { median: 'Median', span: 'P10–P90', range: 'Your range' };

export const RANGE_SHEET = {
  title: 'Your range',
  edges: { lowHz: 'Low', highHz: 'High' },
  close: 'Close without saving',
  chip: (range: PitchRange): string => `Your range, ${formatRange(range)}`,
  chipHint: 'Opens the range to change it',
  lower: (edge: string): string => `${edge} edge, minus 5 Hz`,
  raise: (edge: string): string => `${edge} edge, plus 5 Hz`,
};
