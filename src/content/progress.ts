import { type PitchRange, rangeOf, type Session } from '../types';
import { formatDate, formatDateTime, formatEdges, formatHz, formatPercent, formatRange, formatSpan } from './format';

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
