import { windowPower } from './band';
import { findCandidates, type Candidate } from './candidates';
import { priceCandidates } from './costs';
import { levelOf, powerAt } from './decibels';
import { narrowBandLoss, type FrontEnd } from './frontEnd';
import { MIN_CLARITY } from './limits';
import type { MachineFilter } from './machines/machineFilter';
import { createRoomMeter } from './room';

/** Just above the rounding noise of 16-bit sound. */
const MIN_POWER = powerAt(-95);
/** More hiss for its voice than a "zzz" or a bright vowel has. Such a sound is an "sss", whatever hums beneath it. */
const MAX_HISS_RATIO = 16;
/** A squeal far above the narrow band folds down into it with up to this share of its power. */
const FOLDED_SHARE = 0.0003;
/** Sound that is no louder than the room is searched only this often, and from then on for as long as it is clear. */
const ROOM_SEARCH_EVERY = 4;
/** Rumble seldom swells to this many times the room's noise. */
const STANDING_OUT = 1.7;
/** Any more, and rumble passes for a low voice. */
const MAX_NOISE_SHARE = 0.2;

export type WindowAnalysis = {
  candidates: Candidate[];
  narrowPower: number;
  /** Of the narrow band, and of what repeats in the wide band. */
  levelDb: number;
  /** From the room's noise. */
  standsOut: boolean;
  /** The share of its power that is put down to that noise, and not held against its clarity. */
  noiseShare: number;
};

const clearer = (a: Candidate, b: Candidate): Candidate => (b.narrowHeight > a.narrowHeight ? b : a);

/** Finds and prices the newest window's candidates, and keeps track of the room that they are heard in. */
export function createWindowAnalyser(
  frontEnd: FrontEnd,
  machines: MachineFilter,
  expectsVoice: (hz: number) => boolean,
): () => WindowAnalysis {
  const measureRoom = createRoomMeter();
  let roomPower = 0;
  let wasClear = true;
  let windows = 0;

  function isWorthSearching(narrowPower: number, power: number): boolean {
    if (power < MIN_POWER || frontEnd.hissPower() > MAX_HISS_RATIO * power) return false;
    if (narrowPower < FOLDED_SHARE * power || machines.isResidue(narrowPower)) return false;
    return wasClear || narrowPower > roomPower || ++windows % ROOM_SEARCH_EVERY === 0;
  }

  return () => {
    const narrow = frontEnd.narrow.window(0);
    const wide = frontEnd.wide.window(0);
    const narrowPower = windowPower(narrow);
    const widePower = windowPower(wide);
    const candidates = isWorthSearching(narrowPower, narrowPower + widePower) ? findCandidates(narrow, wide) : [];
    const clearest = candidates.length > 0 ? candidates.reduce(clearer) : null;
    const height = clearest ? clearest.narrowHeight : 0;
    wasClear = height > MIN_CLARITY;
    roomPower = measureRoom(narrowPower, height);
    if (!clearest) return { candidates, narrowPower, levelDb: -Infinity, standsOut: false, noiseShare: 0 };

    const hz = 1 / clearest.periodSec;
    // Where no voice is to be expected, an allowance for noise would only make one of rumble.
    const noiseShare = expectsVoice(hz) ? Math.min(MAX_NOISE_SHARE, roomPower / narrowPower) : 0;
    // Of the wide band, where breath is loud, only what repeats counts.
    const levelDb = levelOf(narrowBandLoss(hz) * narrowPower + Math.max(0, clearest.wideHeight) * widePower);
    const standsOut = narrowPower > STANDING_OUT * roomPower;
    priceCandidates(candidates, wide, noiseShare);
    return { candidates, narrowPower, levelDb, standsOut, noiseShare };
  };
}
