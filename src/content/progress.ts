import { rangeOf, type Session } from '../types';
import { formatDateTime, formatHz, formatPercent, formatRange, formatSpan } from './format';

const countSessions = (count: number): string => `${count} ${count === 1 ? 'session' : 'sessions'}`;

/** Each of a row's two ranges has a name: one is the voice's, and the other is what it was measured against. */
const details = (session: Session): { name: string; value: string }[] => [
  { name: 'Pitch, P10–P90', value: formatSpan(session) },
  { name: `Time in range, ${formatRange(rangeOf(session))}`, value: formatPercent(session.inRangePct) },
];

export const PROGRESS = {
  title: 'Progress',
  empty: 'No sessions yet. Do a reading on the Read tab.',
  goToRead: 'Go to Read',
  unreadable: 'Your sessions could not be read just now. They have not been changed.',
  loading: 'Loading sessions',
  count: countSessions,
  details,
  median: 'median',
  rowHint: 'Opens the session',
  // In the order that the row shows them, so that voice control finds it by what is on screen.
  describeRow: (session: Session): string =>
    [
      `${formatDateTime(session.createdAt)}, median ${formatHz(session.medianHz)}`,
      ...details(session).map(({ name, value }) => `${name}: ${value}`),
    ].join('. '),
};
