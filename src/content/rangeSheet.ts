import type { PitchRange } from '../types';
import { formatRange } from './format';
import { rangeName } from './screens';

export const RANGE_SHEET = {
  title: 'Your range',
  purpose: 'A range is the pitch you choose to practice in, shown as a green band.',
  presets: 'Presets are only starting points. You can change either edge at any time.',
  edges: { lowHz: 'Low', highHz: 'High' },
  close: 'Close without saving',
  closeWhileSaving: 'Close',
  chip: (range: PitchRange, chosen = true): string => `${rangeName(chosen)}, ${formatRange(range)}`,
  chipHint: 'Opens the range to change it',
  lower: (edge: string): string => `${edge} edge, minus 5 Hz`,
  raise: (edge: string): string => `${edge} edge, plus 5 Hz`,
};
