import type { RunCues } from '../../types';
import { semitonesBetween } from '../notes';
import { FLOOR_DBFS, MAX_JUMP_SEMITONES } from './limits';
import { loudestRuns, loudLevelDb } from './loudLevel';
import type { MachineFilter } from './machines/machineFilter';
import { createRunFollower } from './runs';
import type { WindowAnalysis } from './windowAnalysis';

/** Rumble has a pitch by chance, but not for this long. */
const MAX_CHANCE_FRAMES = 20;
/** A speaker who has been silent for this long has stopped. */
const STOPPED_AFTER_MS = 3000;
/** Under the floor, a voice still counts if it peaks within this of the loud level. */
const LEVELLED_WITHIN_DB = 27;
/** The strongest lines of mains hum, how far a grid strays from them, and how loud a hum gets. */
const MAINS_HZ = [50, 60, 100, 120];
const MAINS_TOLERANCE = 0.015;
const MAINS_MAX_DBFS = -34;

export type Voicing = {
  /** Takes a frame with a clear pitch, and its window followed by those ahead. Returns its cues if it is voiced. */
  judge(tMs: number, hz: number, windows: WindowAnalysis[]): RunCues | null;
  /** Whether someone is in the middle of speaking, and not far above this pitch. */
  expectsVoice(tMs: number, hz: number): boolean;
};

const couldBeMains = ({ steadyLine, levelDb }: RunCues): boolean =>
  !!steadyLine && levelDb < MAINS_MAX_DBFS && MAINS_HZ.some((hz) => Math.abs(steadyLine.hz / hz - 1) < MAINS_TOLERANCE);

/**
 * A run is voiced to its end once it rises above the floor, whatever came before it. Under the floor a voice counts
 * too, so that a quiet microphone shows what a loud one does.
 */
export function createVoicing(machines: MachineFilter): Voicing {
  const followRun = createRunFollower(machines);
  let loudest: RunCues[] = [];
  let lastVoiced: RunCues | undefined;
  let spokeAtMs = -Infinity;
  let spokenHz = 0;

  const isMidSpeech = (tMs: number): boolean => tMs - spokeAtMs < STOPPED_AFTER_MS;

  /** The windows ahead take part, so that a syllable counts from its soft start. */
  function startsVoice(tMs: number, run: RunCues, windows: WindowAnalysis[]): boolean {
    if (run.unbrokenFrames < MAX_CHANCE_FRAMES && !windows.some(({ standsOut }) => standsOut)) return false;
    const peakDb = Math.max(...windows.map(({ levelDb }) => levelDb));
    const couldBeVoice = run.hasMoved || isMidSpeech(tMs);
    if (!couldBeVoice && couldBeMains(run)) return false;
    const continuesVoice = run.unbrokenFrames > run.frames && lastVoiced?.id === run.id - 1 && !lastVoiced.isExact;
    if (peakDb > FLOOR_DBFS) return true;
    return (couldBeVoice || continuesVoice) && peakDb > loudLevelDb(loudest) - LEVELLED_WITHIN_DB;
  }

  return {
    judge(tMs, hz, windows) {
      const run = followRun(tMs, hz, windows[0]);
      if (run.id !== lastVoiced?.id) {
        if (!startsVoice(tMs, run, windows)) return null;
        if (lastVoiced?.hasMoved) loudest = loudestRuns([...loudest, lastVoiced]);
      }
      if (run.hasMoved) {
        spokeAtMs = tMs;
        spokenHz = hz;
      }
      return (lastVoiced = run);
    },
    expectsVoice: (tMs, hz) => isMidSpeech(tMs) && semitonesBetween(hz, spokenHz) < MAX_JUMP_SEMITONES,
  };
}
