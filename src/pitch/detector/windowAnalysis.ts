import { windowPower } from './band';
import { findCandidates, type Candidate } from './candidates';
import { correlateAll } from './correlation';
import { priceCandidates, type PricedCandidate } from './costs';
import { levelOf, powerAt } from './decibels';
import { NARROW_TOP_HZ, type FrontEnd } from './frontEnd';
import { createRoom } from './room';
import type { Speaker } from './speaker';

/** Levelling lifts nothing fainter: it would be a voice in another room. */
const MIN_POWER = powerAt(-85);
/** With more hiss than this for its voice, a sound is an "sss", whatever hums beneath it. */
const MAX_HISS_RATIO = 3;
/** Sound too faint to be voiced is searched only this often, and from then on for as long as it repeats. */
const FAINT_SEARCH_EVERY = 4;
const MIN_REPEATING_HEIGHT = 0.7;

export type WindowAnalysis = {
  candidates: PricedCandidate[];
  /** Whether it has any period to speak of. */
  repeats: boolean;
  /** Of the part that repeats. */
  levelDb: number;
  /** From the room's noise. */
  standsOut: boolean;
  /** What its correlations are multiplied by, to discount that noise. */
  lift: number;
};

const clearer = (a: Candidate, b: Candidate): Candidate => (b.narrowHeight > a.narrowHeight ? b : a);

/** The narrow band's slope is undone at the pitch. Of the wide band, where breath is loud, only what repeats counts. */
function repeatingLevelDb({ periodSec, wideHeight }: Candidate, narrowPower: number, widePower: number): number {
  const slope = (1 + Math.min(1, 1 / (periodSec * NARROW_TOP_HZ)) ** 2) ** 2;
  return levelOf(slope * narrowPower + Math.max(0, wideHeight) * widePower);
}

/** Finds and prices the newest window's candidates, and keeps track of the room that they are heard in. */
export function createWindowAnalyser(frontEnd: FrontEnd, speaker: Speaker): (isMidSpeech: boolean) => WindowAnalysis {
  const room = createRoom();
  let repeats = true;
  let windows = 0;

  function isWorthSearching(narrowPower: number, power: number): boolean {
    if (power < MIN_POWER || frontEnd.hissPower() > MAX_HISS_RATIO * power) return false;
    if (repeats || ++windows % FAINT_SEARCH_EVERY === 0) return true;
    return room.standsOut(narrowPower) && speaker.isAboveFloor(levelOf(power));
  }

  return (isMidSpeech) => {
    const narrow = frontEnd.narrow.window(0);
    const wide = frontEnd.wide.window(0);
    const narrowPower = windowPower(narrow);
    const widePower = windowPower(wide);
    const byLag = isWorthSearching(narrowPower, narrowPower + widePower) ? correlateAll(narrow) : null;
    const found = byLag ? findCandidates(byLag, wide) : [];
    const clearest = found.length > 0 ? found.reduce(clearer) : null;
    const height = clearest ? clearest.narrowHeight : 0;
    if (byLag) repeats = height > MIN_REPEATING_HEIGHT;
    room.hear(narrowPower, height);
    if (!byLag || !clearest) return { candidates: [], repeats: false, levelDb: -Infinity, standsOut: false, lift: 1 };

    // Where no voice is to be expected, the lift would only make one of rumble.
    const lift = isMidSpeech && speaker.isWithinReach(1 / clearest.periodSec) ? room.lift(narrowPower) : 1;
    return {
      candidates: priceCandidates(found, byLag, wide, lift),
      repeats,
      levelDb: repeatingLevelDb(clearest, narrowPower, widePower),
      standsOut: room.standsOut(narrowPower),
      lift,
    };
  };
}
