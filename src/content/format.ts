import dayjs from 'dayjs';
import type { PitchRange, PitchSpan } from '../types';

export const formatHz = (hz: number): string => `${Math.round(hz)} Hz`;

export const formatEdges = ({ lowHz, highHz }: PitchRange): string => `${Math.round(lowHz)}–${Math.round(highHz)}`;

export const formatRange = (range: PitchRange): string => `${formatEdges(range)} Hz`;

export const formatSpan = ({ p10Hz, p90Hz }: PitchSpan): string => formatRange({ lowHz: p10Hz, highHz: p90Hz });

export const formatSemitones = (semitones: number): string => `${semitones.toFixed(1)} semitones`;

export const formatPercent = (percent: number): string => `${Math.round(percent)}%`;

export const formatSeconds = (seconds: number): string => `${seconds.toFixed(1)} s`;

/** A second that has begun counts, so that a duration never looks shorter than the voiced time within it. */
export function formatClock(seconds: number): string {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatDate = (iso: string): string => dayjs(iso).format('D MMM YYYY');

export const formatDateTime = (iso: string): string => dayjs(iso).format('D MMM YYYY, HH:mm');

/** Screen readers say "#" as "number", and skip or misread a dash between figures. */
export const forSpeech = (text: string): string => text.replace(/#/g, ' sharp ').replace(/(\d)–(P?\d)/g, '$1 to $2');

/** Running text in which no line can end inside "170 Hz" or "P10–P90". */
export const keepFiguresWhole = (text: string): string =>
  text
    .replace(/(\d) (?=Hz|kHz|cm|ms|s\b|second|minute|semitone|inch)/g, '$1\u00a0')
    .replace(/(\d–)(?=P?\d)/g, '$1\u2060');
