import { isShortReading, rangeOf, type Session } from '../types';
import {
  formatClock,
  formatDateTime,
  formatHz,
  formatPercent,
  formatRange,
  formatSemitones,
  formatSpan,
} from './format';

const countSessions = (count: number): string => `${count} ${count === 1 ? 'session' : 'sessions'}`;

/** The words tell a row's two ranges apart: the voice's own, and the one that it was measured against. */
const details = (session: Session): string[] => [
  `Mostly ${formatSpan(session)}`,
  `Spread ${formatSemitones(session.spreadSemitones)}`,
  `${formatPercent(session.inRangePct)} in range (${formatRange(rangeOf(session))})`,
];

function caveat(session: Session): string | null {
  if (session.endedBy) return `Cut off at ${formatClock(session.durationSec)}`;
  return isShortReading(session) ? `Short: ${Math.floor(session.voicedSec)} s of voice` : null;
}

export const PROGRESS = {
  title: 'Progress',
  empty: 'No sessions yet. Do a reading on the Read tab.',
  goToRead: 'Go to Read',
  unreadable: 'Your sessions could not be read just now. They have not been changed.',
  loading: 'Loading sessions',
  count: countSessions,
  details,
  caveat,
  unit: 'Hz',
  faintMarks: 'Faint marks are short or cut-off readings',
  median: 'median',
  rowHint: 'Opens the session',
  // In the order that the row shows them, so that voice control finds it by what is on screen.
  describeRow: (session: Session): string =>
    [`${formatDateTime(session.createdAt)}, median ${formatHz(session.medianHz)}`, ...details(session), caveat(session)]
      .filter(Boolean)
      .join('. '),
};
