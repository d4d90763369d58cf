import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { PASSAGE } from '../content';
import { createPitchSource, type PitchSource } from '../microphone';
import { createFiveFrameMedian, createLiveNumber, createVoicedCounter } from '../pitch';
import {
  type MicrophoneFault,
  type PitchFrame,
  type PitchRange,
  rangeOf,
  type ReadingCutOff,
  type Session,
} from '../types';
import { isBeingSaved } from './historyStore';
import { type HeardSound, judge, measure } from './measurement';
import { seemsMuted } from './muted';
import { refreshPermission } from './permissionStore';
import { usePreferencesStore } from './preferencesStore';

const MAX_READING_MS = 180_000;

type ReadingState = {
  status: 'idle' | 'recording' | 'tooShort' | 'done';
  /** Filled in place while recording. */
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
  /** What is shown, and would be saved. */
  result: Session | null;
  /** For the result's picture. It is dropped with the result, and never stored. */
  sound: HeardSound | null;
  /** The result is over every voiced frame, the background included. */
  countsAll: boolean;
  offersChoice: boolean;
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
  sound: null,
  countsAll: false,
  offersChoice: false,
};

export const useReadingStore = create<ReadingState>(() => IDLE);

export const secondsLeft = ({ elapsedSec }: ReadingState): number => MAX_READING_MS / 1000 - elapsedSec;

let source: PitchSource | null = null;
/** Why the app itself stopped the source. */
let stoppedFor: ReadingCutOff | undefined;

type Ending = { elapsedMs: number; fault: MicrophoneFault | null; leftApp: boolean };

function cutOffOf({ fault, leftApp }: Ending): ReadingCutOff | undefined {
  if (fault) return 'microphone';
  return leftApp ? 'background' : stoppedFor;
}

function conclude(ending: Ending): ReadingState {
  const { frames, startedAt, range } = useReadingStore.getState();
  const sound = judge(frames);
  const measurement = range && measure(sound, range, false);
  const endedBy = cutOffOf(ending);
  if (measurement) {
    const result: Session = {
      id: nanoid(),
      createdAt: new Date(startedAt).toISOString(),
      passageId: PASSAGE.id,
      ...measurement.figures,
      durationSec: ending.elapsedMs / 1000,
      ...(endedBy && { endedBy }),
    };
    return { ...IDLE, status: 'done', result, sound, offersChoice: measurement.offersChoice };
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

function measureAgain(changes: { range?: PitchRange; countsAll?: boolean }): void {
  const state = useReadingStore.getState();
  const { result, sound } = state;
  // What is shown must stay what is being stored.
  if (!result || !sound || isBeingSaved(result)) return;
  const { range = rangeOf(result), countsAll = state.countsAll } = changes;
  const { figures, offersChoice } = measure(sound, range, countsAll)!;
  useReadingStore.setState({ result: { ...result, ...figures }, countsAll, offersChoice });
}

/** For when the user's own range becomes known only after Start, and before the result is saved. */
export function measureAgainst(range: PitchRange): void {
  if (useReadingStore.getState().status === 'recording') useReadingStore.setState({ range });
  measureAgain({ range });
}

/** Takes what was left out as background into the result, or leaves it out again. */
export const countBackground = (countsAll: boolean): void => measureAgain({ countsAll });

/** Forgets the result, once it has been saved or discarded. */
export function closeResult(): void {
  if (useReadingStore.getState().result) useReadingStore.setState(IDLE);
}
