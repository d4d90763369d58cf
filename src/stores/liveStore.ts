import { create } from 'zustand';
import { createPitchSource, type PitchSource } from '../microphone';
import { createLiveMonitor, type LiveSnapshot } from '../pitch';
import type { MicrophoneFault } from '../types';
import { seemsMuted } from './muted';
import { refreshPermission } from './permissionStore';

type LiveState = LiveSnapshot & { listening: boolean; muted: boolean; fault: MicrophoneFault | null };

const BLANK: LiveState = {
  listening: false,
  muted: false,
  fault: null,
  nowMs: 0,
  shownHz: null,
  strokes: [],
  phrases: [],
};

export const useLiveStore = create<LiveState>(() => BLANK);

export function lastPhraseHz({ phrases }: LiveState): number | null {
  const last = phrases.at(-1);
  return last ? Math.round(last.medianHz) : null;
}

let source: PitchSource | null = null;

export function startLive(): void {
  if (source) return;
  const monitor = createLiveMonitor();
  source = createPitchSource();
  source.onFrame(monitor.add);
  source.onChunk((elapsedMs, heardSound) =>
    useLiveStore.setState({ ...monitor.snapshot(), muted: seemsMuted(elapsedMs, heardSound) }),
  );
  source.onEnd((fault) => {
    source = null;
    monitor.finish();
    // The trace and the last phrase stay, to be looked at.
    useLiveStore.setState({ ...monitor.snapshot(), listening: false, muted: false, fault, shownHz: null });
    if (fault) void refreshPermission();
  });
  useLiveStore.setState({ ...BLANK, listening: true });
  source.start();
}

export function stopLive(): void {
  source?.stop();
}

/** A fault may be long over by the time the user returns. */
export function leaveLive(): void {
  stopLive();
  useLiveStore.setState({ fault: null });
}
