import type { PitchRange, PitchSpan, ReadingCutOff, ReadingSummary, Session } from '../types';
import { formatDate, formatHz, formatPercent, formatRange, formatSemitones, formatSpan } from './format';
import { PROGRESS } from './progress';

export const ACTIONS = {
  start: 'Start',
  stop: 'Stop',
  retry: 'Retry',
  save: 'Save',
  discard: 'Discard',
  delete: 'Delete',
  done: 'Done',
  continue: 'Continue',
  back: 'Back',
  moreBelow: 'More below',
};

/** Nobody chose the first range, so it is not called theirs. */
export const rangeName = (chosen: boolean): string => (chosen ? 'Your range' : 'Starting range');

const nameRange = (name: string, range: PitchRange): string => `${name}: ${formatRange(range)}.`;

export const MUTED = 'No sound is coming in. Is the microphone muted?';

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
  explainNumber: 'About this pitch and the last phrase',
  traceSpan: 'Last 8 seconds',
  lastPhrase: 'Last phrase',
  unit: 'Hz',
  describePhrase: (hz: number): string => `${LIVE.lastPhrase} ${formatHz(hz)}`,
  describeTrace: (range: PitchRange, name: string): string =>
    `Pitch over the last 8 seconds, as a line with gaps where there is no voice, and a level bar at the median of each phrase. ${nameRange(name, range)}`,
};

export const READ = {
  title: 'Read',
  instruction: 'Warm up before Start. Read aloud at your usual pace.',
  end: 'End of the passage',
  elapsed: 'Time',
  timeLeft: (seconds: number): string => `${seconds} s left`,
  voiced: 'Voiced',
  describeDot: 'A dot that follows your pitch while you read',
};

export const TOO_SHORT = 'Not enough voiced speech (needs 3 s). Try again.';

export const HINTS = {
  shortReading: 'Reading the whole passage gives steadier numbers.',
};

export const RESULT = {
  title: 'Result',
  savedTitle: 'Session',
  median: 'Median pitch',
  describeMedian: (hz: number, note: string): string => `${RESULT.median}, ${formatHz(hz)}, ${note}`,
  span: 'P10–P90',
  spanGloss: '10th to 90th percentile: where your pitch mostly was',
  spread: 'Intonation spread',
  spreadGloss: 'How far your pitch rose and fell',
  inRange: 'Time in range',
  inRangeGloss: (range: PitchRange): string => `How often your pitch was within ${formatRange(range)}`,
  voiced: 'Voiced time',
  duration: 'Duration',
  range: 'Range used',
  explainHint: 'Explains this in the Guide',
  describeFigures: (figures: ReadingSummary): string =>
    [
      `${RESULT.median}, ${formatHz(figures.medianHz)}`,
      `${RESULT.span}, ${formatSpan(figures)}`,
      `${RESULT.spread}, ${formatSemitones(figures.spreadSemitones)}`,
      `${RESULT.inRange}, ${formatPercent(figures.inRangePct)}`,
    ].join('. '),
  describePicture: (span: PitchSpan, range: PitchRange): string =>
    `A bar over P10–P90, ${formatSpan(span)}, with a dot at the median, ${formatHz(span.medianHz)}. ${nameRange(LEGEND.range, range)}`,
};

export const CUT_OFFS: Record<ReadingCutOff, string> = {
  timeLimit: 'This reading stopped by itself at the 3:00 limit.',
  microphone: 'This reading was cut off by a call or a lost microphone.',
  background: 'This reading was cut off when the app went to the background.',
  leftTab: 'This reading was cut off when you left the Read tab.',
};

export const LEGEND = { median: 'Median', span: 'P10–P90', range: 'Range' };

const datedMedian = (session: Session): string => `${formatHz(session.medianHz)} on ${formatDate(session.createdAt)}`;

export const describeTrend = (sessions: readonly Session[], range: PitchRange, name: string): string =>
  `Chart of ${PROGRESS.count(sessions.length)} in date order. ${nameRange(name, range)} First median: ${datedMedian(sessions[0])}. Latest: ${datedMedian(sessions[sessions.length - 1])}. The list below has every session.`;
