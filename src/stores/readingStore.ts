import { nanoid } from 'nanoid/non-secure';
import { create } from 'zustand';
import { PASSAGE } from '../content';
import { createPitchSource, type PitchSource } from '../microphone';
import { createLiveMonitor, FRAMES_PER_SECOND, summarizeReading } from '../pitch';
import type { MicrophoneFault, PitchFrame, PitchRange, Session } from '../types';
import { refreshPermission } from './permissionStore';
import { usePreferencesStore } from './preferencesStore';

const MAX_READING_MS = 180_000;

type ReadingState = {
  status: 'idle' | 'recording' | 'tooShort' | 'done';
  /** Filled in place while recording, and dropped at the end. Nothing draws them. */
  frames: PitchFrame[];
  startedAt: number;
  /** The range at Start, which the result is measured with; null outside a recording. */
  range: PitchRange | null;
  /** Whole seconds, so that the counters change calmly. */
  elapsedSec: number;
  voicedSec: number;
  shownHz: number | null;
  fault: MicrophoneFault | null;
  /** Not stored until it is saved. */
  result: Session | null;
};

const IDLE: ReadingState = {
  status: 'idle',
  frames: [],
  startedAt: 0,
  range: null,
  elapsedSec: 0,
  voicedSec: 0,
  shownHz: null,
  fault: null,
  result: null,
};

export const useReadingStore = create<ReadingState>(() => IDLE);

let source: PitchSource | null = null;

function conclude(range: PitchRange, elapsedMs: number, fault: MicrophoneFault | null): ReadingState {
  const { frames, startedAt } = useReadingStore.getState();
  const summary = summarizeReading(frames, range);
  if (summary) {
    const result: Session = {
      id: nanoid(),
      createdAt: new Date(startedAt).toISOString(),
      passageId: PASSAGE.id,
      ...summary,
      durationSec: elapsedMs / 1000,
      rangeLowHz: range.lowHz,
      rangeHighHz: range.highHz,
    };
    return { ...IDLE, status: 'done', result };
  }
  const neverStarted = fault !== null && fault !== 'interrupted';
  return neverStarted ? { ...IDLE, fault } : { ...IDLE, status: 'tooShort' };
}

export function startReading(): void {
  if (source || useReadingStore.getState().result) return;
  const { range } = usePreferencesStore.getState();
  const frames: PitchFrame[] = [];
  const monitor = createLiveMonitor();
  let voicedFrames = 0;
  // Counted in samples, so that a change of the phone's clock cannot move it.
  let elapsedMs = 0;

  source = createPitchSource();
  source.onFrame((frame) => {
    if (frame.tMs > MAX_READING_MS) return;
    frames.push(frame);
    monitor.add(frame);
    if (frame.voiced) voicedFrames++;
  });
  source.onChunk((heardMs) => {
    elapsedMs = Math.min(heardMs, MAX_READING_MS);
    if (elapsedMs === MAX_READING_MS) return stopReading();
    const { shownHz } = monitor.snapshot();
    const voicedSec = Math.floor(voicedFrames / FRAMES_PER_SECOND);
    useReadingStore.setState({ elapsedSec: Math.floor(elapsedMs / 1000), voicedSec, shownHz });
  });
  source.onEnd((fault) => {
    source = null;
    useReadingStore.setState(conclude(range, elapsedMs, fault));
    if (fault) void refreshPermission();
  });
  useReadingStore.setState({ ...IDLE, status: 'recording', frames, startedAt: Date.now(), range });
  source.start();
}

export function stopReading(): void {
  source?.stop();
}

/** Forgets the result, once it has been saved or discarded. */
export function closeResult(): void {
  if (useReadingStore.getState().result) useReadingStore.setState(IDLE);
}
