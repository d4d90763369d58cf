import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { PASSAGE } from '../content';
import { createPitchSource, type PitchSource } from '../microphone';
import { createFiveFrameMedian, createLiveNumber, createVoicedCounter, leftOutMuch, summarizeReading } from '../pitch';
import type { MicrophoneFault, PitchFrame, PitchRange, ReadingCutOff, ReadingSummary, Session } from '../types';
import { isBeingSaved } from './historyStore';
import { seemsMuted } from './muted';
import { refreshPermission } from './permissionStore';
import { usePreferencesStore } from './preferencesStore';

const MAX_READING_MS = 180_000;

type ReadingState = {
  status: 'idle' | 'recording' | 'tooShort' | 'done';
  /** Filled in place while recording, and dropped with the result. Nothing draws them. */
  frames: PitchFrame[];
  startedAt: number;
  /** The range at Start, which the result is measured with; null outside a recording. */
  range: PitchRange | null;
  /** Whole seconds, so that the counters change calmly. */
  elapsedSec: number;
  voicedSec: number;
  shownHz: number | null;
  muted: boolean;
  fault: MicrophoneFault | null;
  /** What ended a reading that is too short, other than Stop. */
  cutOff?: ReadingCutOff;
  /** Not stored until it is saved. */
  result: Session | null;
  /** The result left out much sound as background. This is not saved with it. */
  hadBackground: boolean;
};

const IDLE: ReadingState = {
  status: 'idle',
  frames: [],
  startedAt: 0,
  range: null,
  elapsedSec: 0,
  voicedSec: 0,
  shownHz: null,
  muted: false,
  fault: null,
  cutOff: undefined,
  result: null,
  hadBackground: false,
};

export const useReadingStore = create<ReadingState>(() => IDLE);

export const secondsLeft = ({ elapsedSec }: ReadingState): number => MAX_READING_MS / 1000 - elapsedSec;

let source: PitchSource | null = null;
/** Why the app itself stopped the source. */
let stoppedFor: ReadingCutOff | undefined;

type Measurement = ReadingSummary & Pick<Session, 'rangeLowHz' | 'rangeHighHz'>;
type Ending = { elapsedMs: number; fault: MicrophoneFault | null; leftApp: boolean };

function measure(frames: readonly PitchFrame[], range: PitchRange): Measurement | null {
  const summary = summarizeReading(frames, range);
  return summary && { ...summary, rangeLowHz: range.lowHz, rangeHighHz: range.highHz };
}

function cutOffOf({ fault, leftApp }: Ending): ReadingCutOff | undefined {
  if (fault) return 'microphone';
  return leftApp ? 'background' : stoppedFor;
}

function conclude(ending: Ending): ReadingState {
  const { frames, startedAt, range } = useReadingStore.getState();
  const measurement = range && measure(frames, range);
  const endedBy = cutOffOf(ending);
  if (measurement) {
    const result: Session = {
      id: nanoid(),
      createdAt: new Date(startedAt).toISOString(),
      passageId: PASSAGE.id,
      ...measurement,
      durationSec: ending.elapsedMs / 1000,
      ...(endedBy && { endedBy }),
    };
    return { ...IDLE, status: 'done', frames, result, hadBackground: leftOutMuch(frames, result) };
  }
  const { fault } = ending;
  const neverStarted = fault !== null && fault !== 'interrupted';
  return neverStarted ? { ...IDLE, fault } : { ...IDLE, status: 'tooShort', cutOff: endedBy };
}

export function startReading(): void {
  if (source || useReadingStore.getState().result) return;
  const { range } = usePreferencesStore.getState();
  const frames: PitchFrame[] = [];
  const smooth = createFiveFrameMedian();
  const number = createLiveNumber();
  const voiced = createVoicedCounter();
  // Counted in samples, so that a change of the phone's clock cannot move it.
  let elapsedMs = 0;

  stoppedFor = undefined;
  source = createPitchSource();
  source.onFrame((frame) => {
    if (frame.tMs > MAX_READING_MS) return;
    frames.push(frame);
    number.add(frame.tMs, smooth(frame.hz));
    voiced.add(frame);
  });
  source.onChunk((heardMs, heardSound) => {
    elapsedMs = Math.min(heardMs, MAX_READING_MS);
    if (elapsedMs === MAX_READING_MS) return stopReading('timeLimit');
    const shownHz = number.shownAt(frames.at(-1)?.tMs ?? 0);
    const voicedSec = voiced.wholeSeconds();
    const muted = seemsMuted(heardMs, heardSound);
    const elapsedSec = Math.floor(elapsedMs / 1000);
    useReadingStore.setState({ elapsedSec, voicedSec, shownHz, muted });
  });
  source.onEnd((fault, leftApp) => {
    source = null;
    useReadingStore.setState(conclude({ elapsedMs, fault, leftApp }));
    if (fault) void refreshPermission();
  });
  useReadingStore.setState({ ...IDLE, status: 'recording', frames, startedAt: Date.now(), range });
  source.start();
}

/** `cutOff` is left out for the user's own Stop. */
export function stopReading(cutOff?: ReadingCutOff): void {
  stoppedFor = cutOff;
  source?.stop();
}

/** Ends a running reading. A message that has been seen is not kept for the user's return. */
export function leaveReading(): void {
  if (source) stopReading('leftTab');
  else if (!useReadingStore.getState().result) useReadingStore.setState(IDLE);
}

/** For when the user's own range becomes known only after Start, and before the result is saved. */
export function measureAgainst(range: PitchRange): void {
  const { status, frames, result } = useReadingStore.getState();
  if (status === 'recording') useReadingStore.setState({ range });
  // What is shown must stay what is being stored.
  if (result && !isBeingSaved(result)) useReadingStore.setState({ result: { ...result, ...measure(frames, range) } });
}

/** Forgets the result, once it has been saved or discarded. */
export function closeResult(): void {
  if (useReadingStore.getState().result) useReadingStore.setState(IDLE);
}
