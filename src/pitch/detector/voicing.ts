import type { RunCues } from '../../types';
import { semitonesBetween } from '../notes';
import { createSustainedLevel } from '../sustainedLevel';
import { FLOOR_DBFS, MAX_JUMP_SEMITONES } from './limits';
import type { MachineFilter } from './machines/machineFilter';
import { createRunFollower } from './runs';
import type { WindowAnalysis } from './windowAnalysis';

/** Rumble has a pitch by chance, but not for this long. */
const MAX_CHANCE_FRAMES = 20;
/** A speaker who has been silent for this long has stopped. */
const STOPPED_AFTER_MS = 3000;
/** Under the floor, a voice still counts if it peaks within this of the sustained level. */
const LEVELED_WITHIN_DB = 26;

export type Voicing = {
  /** Takes a frame with a clear pitch, and its window followed by those ahead. Returns its cues if it is voiced. */
  judge(tMs: number, hz: number, windows: WindowAnalysis[]): RunCues | null;
  /** Whether someone is in the middle of speaking, and not far above this pitch. */
  expectsVoice(tMs: number, hz: number): boolean;
};

/**
 * A run is voiced to its end once it rises above the floor, whatever came before it. Under the floor a voice counts
 * too, so that a quiet microphone shows what a loud one does.
 */
export function createVoicing(machines: MachineFilter): Voicing {
  const followRun = createRunFollower(machines);
  const voiceLevel = createSustainedLevel();
  let lastHeard: RunCues | undefined;
  let lastVoiced: RunCues | undefined;
  let heardAtMs = 0;
  let spokeAtMs = -Infinity;
  let spokenHz = 0;

  const isMidSpeech = (tMs: number): boolean => tMs - spokeAtMs < STOPPED_AFTER_MS;

  /** The windows ahead take part, so that a syllable counts from its soft start. */
  function startsVoice(tMs: number, run: RunCues, windows: WindowAnalysis[]): boolean {
    if (run.unbrokenFrames < MAX_CHANCE_FRAMES && !windows.some(({ standsOut }) => standsOut)) return false;
    const peakDb = Math.max(...windows.map(({ levelDb }) => levelDb));
    if (peakDb > FLOOR_DBFS) return true;
    const continuesVoice = run.unbrokenFrames > run.frames && lastVoiced?.id === run.id - 1 && !lastVoiced.isExact;
    return (run.hasMoved || isMidSpeech(tMs) || continuesVoice) && peakDb > voiceLevel.db() - LEVELED_WITHIN_DB;
  }

  return {
    judge(tMs, hz, windows) {
      const run = followRun(tMs, hz, windows[0]);
      // Runs too faint to be voiced count as well, so that a brief loud sound cannot shut the speaker out for good.
      if (lastHeard?.hasMoved && lastHeard.id !== run.id) voiceLevel.add(heardAtMs, lastHeard.levelDb);
      lastHeard = run;
      heardAtMs = tMs;
      if (run.id !== lastVoiced?.id && (machines.mayBeMains(hz, run) || !startsVoice(tMs, run, windows))) return null;
      if (run.hasMoved) {
        spokeAtMs = tMs;
        spokenHz = hz;
      }
      return (lastVoiced = run);
    },
    expectsVoice: (tMs, hz) => isMidSpeech(tMs) && semitonesBetween(hz, spokenHz) < MAX_JUMP_SEMITONES,
  };
}
