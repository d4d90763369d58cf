import type { PitchFrame } from '../../types';
import { semitonesBetween } from '../notes';
import { MAX_JUMP_SEMITONES } from './limits';

export type JumpFilter = { add(frame: PitchFrame): void; flush(): void };

/** True when the pitch has a voiced neighbour, and is too far from every one that it has. */
function isJump(beforeHz: number | null, hz: number, afterHz: number | null): boolean {
  const isNear = (otherHz: number | null) =>
    otherHz !== null && Math.abs(semitonesBetween(otherHz, hz)) <= MAX_JUMP_SEMITONES;
  return (beforeHz !== null || afterHz !== null) && !isNear(beforeHz) && !isNear(afterHz);
}

/** Passes frames on, one frame late, with single-frame jumps turned unvoiced. */
export function createJumpFilter(onFrame: (frame: PitchFrame) => void): JumpFilter {
  let beforeHz: number | null = null;
  let held: PitchFrame | null = null;

  function advance(next: PitchFrame | null): void {
    const frame = held;
    held = next;
    if (!frame) return;
    const dropped = frame.hz !== null && isJump(beforeHz, frame.hz, next && next.hz);
    beforeHz = frame.hz;
    onFrame(dropped ? { tMs: frame.tMs, hz: null, voiced: false, clarity: 0 } : frame);
  }

  return { add: advance, flush: () => advance(null) };
}
