import { type PitchRange, type PitchSpan, rangeOf, type Session } from '../types';
import { formatDate, formatDateTime, formatEdges, formatHz, formatPercent, formatRange, formatSpan } from './format';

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

const countSessions = (count: number): string => `${count} ${count === 1 ? 'session' : 'sessions'}`;
// Names the range, since it may differ from the band on the chart.
const timeInOwnRange = (session: Session): string =>
  `${formatPercent(session.inRangePct)} in range ${formatEdges(rangeOf(session))}`;
const datedMedian = (session: Session): string => `${formatHz(session.medianHz)} on ${formatDate(session.createdAt)}`;

export const PROGRESS = {
  title: 'Progress',
  empty: 'No sessions yet. Do a reading on the Read tab.',
  goToRead: 'Go to Read',
  unreadable: 'Your sessions could not be read just now. They have not been changed.',
  loading: 'Loading sessions',
  count: countSessions,
  inRange: timeInOwnRange,
  median: 'median',
  rowHint: 'Opens the session',
  // In the order that the row shows them, so that voice control finds it by what is on screen.
  describeRow: (session: Session): string =>
    `${formatDateTime(session.createdAt)}, median ${formatHz(session.medianHz)}, ${timeInOwnRange(session)}, ${formatSpan(session)} from P10 to P90`,
  describeChart: (sessions: readonly Session[], range: PitchRange): string =>
    `Chart of ${countSessions(sessions.length)} in date order, over your range of ${formatRange(range)}. First median: ${datedMedian(sessions[0])}. Latest: ${datedMedian(sessions[sessions.length - 1])}. The list below has every session.`,
};

export const RANGE_SHEET = {
  title: 'Your range',
  edges: { lowHz: 'Low', highHz: 'High' },
  close: 'Close without saving',
  chip: (range: PitchRange): string => `Your range, ${formatRange(range)}`,
  chipHint: 'Opens the range to change it',
  lower: (edge: string): string => `${edge} edge, minus 5 Hz`,
  raise: (edge: string): string => `${edge} edge, plus 5 Hz`,
};
