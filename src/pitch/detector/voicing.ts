import type { PitchFrame, SteadyTone } from '../../types';
import { semitonesBetween } from '../notes';
import { MIN_CLARITY, settleOnStep } from './limits';
import { createMotionWatch } from './motion';
import type { Speaker } from './speaker';

/** A run of voice survives a step or a gap of this size. */
const MAX_STEP_SEMITONES = 3;
const MAX_GAP_MS = 30;
/** A breath between two sentences. */
const MAX_PAUSE_MS = 2000;

/** One frame, with the pitch that the path chose for it. */
type Heard = Omit<PitchFrame, 'voiced'> & {
  levelDb: number;
  /** The loudest of this frame and those ahead, so that a syllable counts from its soft start. */
  peakDb: number;
  standsOut: boolean;
  overTone: SteadyTone | null;
};

export type Voicing = { judge(heard: Heard): PitchFrame; isHoldingNote(): boolean; isMidSpeech(): boolean };

const startRun = (id: number) => ({
  id,
  watch: createMotionWatch(),
  lastMs: -Infinity,
  lastHz: 0,
  isSpeakers: false,
  isHeld: false,
});

/**
 * The voicing rule. A frame is voiced when it is clear, stands out from the room, and is above the floor in a run
 * that the speaker could have said. A held note counts however soft it is, and so does any voice until we are sure
 * whose level to go by.
 */
export function createVoicing(speaker: Speaker): Voicing {
  let run = startRun(0);
  let nowMs = 0;
  let spokeAtMs = -Infinity;

  const isRunning = (): boolean => nowMs - run.lastMs <= MAX_GAP_MS;

  return {
    isHoldingNote: () => run.isHeld && isRunning(),
    isMidSpeech: () => nowMs - spokeAtMs < MAX_PAUSE_MS,
    judge({ tMs, hz, clarity, peakDb, levelDb, standsOut, overTone }) {
      nowMs = tMs;
      const unvoiced = { tMs, hz: null, voiced: false, clarity };
      if (hz === null || clarity < MIN_CLARITY || !standsOut) return unvoiced;

      if (!isRunning() || Math.abs(semitonesBetween(run.lastHz, hz)) > MAX_STEP_SEMITONES) run = startRun(run.id + 1);
      const motion = run.watch(hz, levelDb);
      run.lastMs = tMs;
      run.lastHz = hz;
      run.isHeld = motion === 'held';
      run.isSpeakers ||= run.isHeld || speaker.couldSay(hz, peakDb);
      if (motion !== 'still') speaker.follow(hz, levelDb, run.isSpeakers);

      const ignoresFloor = run.isHeld || (motion === 'moving' && !speaker.isSure());
      if (!ignoresFloor && !(run.isSpeakers && speaker.isAboveFloor(levelDb))) return unvoiced;
      if (motion !== 'still') spokeAtMs = tMs;
      return { tMs, hz: settleOnStep(hz), voiced: true, clarity, cues: { runId: run.id, levelDb, motion, overTone } };
    },
  };
}
