import { levelOf } from '../decibels';

/** Two hops to hear one cycle, and two to predict the next. */
export const LEARNING_HOPS = 4;
/** The frequency takes two more to settle, and until it has, any tone seems to wobble. */
const SETTLING_HOPS = LEARNING_HOPS + 2;
/** Nobody holds a note this long without a wobble. */
const SURE_HOPS = 35;
/** A syllable. */
const OUTLASTED_HOPS = 10;
/** A clean tone gathers this in two hops, and one that is no louder than the noise in ten. */
const PROVEN_DB = 30;
/** The cap lets a tone that has stopped be dropped within a few hops. */
const MAX_EVIDENCE_DB = 160;
/** A prediction that leaves this share of what was there before is clearly the better one. */
export const CLEARLY_LESS = 0.25;
/** Noise puts at most a quarter of what is left into phase, and a wobble most of it. */
const WOBBLE_SHARE_OF_REST = 0.4;
/** The share of a hop's power that a wobble of a few cents puts out of phase. */
const MIN_WOBBLE_SHARE = 0.00025;

/**
 * How far a model has got. It `repeats` once it predicts the sound without a wobble. It is `covered` if a louder sound
 * then comes over it, and `sure` if it goes on for too long to be a note. Wobble or not, it has `outlasted` a louder
 * sound if it is still there afterward, which nobody's note can do while they speak.
 */
export type Verdict = 'refuted' | 'open' | 'repeats' | 'covered' | 'sure' | 'outlasted';

export type Evidence = {
  /** Takes the shares of a hop's power that its prediction left: in all, and through being out of phase. */
  weigh(shareLeft: number, phaseShare: number): void;
  /** For a hop in which a louder sound hid the tone. */
  skip(): void;
  hops(): number;
  verdict(): Verdict;
};

/** Adds up the decibels that the predictions take out, as a sequential likelihood-ratio test does. */
export function createEvidence(): Evidence {
  let totalDb = 0;
  let wobble = 0;
  let hops = 0;
  let coveredHops = 0;
  let verdict: Verdict = 'open';

  function judge(shareLeft: number): Verdict {
    if (totalDb < 0) return 'refuted';
    if (verdict === 'outlasted' || (coveredHops > OUTLASTED_HOPS && shareLeft < CLEARLY_LESS)) return 'outlasted';
    if (verdict === 'sure') return 'sure';
    if (wobble > 0 || totalDb < PROVEN_DB) return hops < SURE_HOPS ? 'open' : 'refuted';
    if (hops >= SURE_HOPS) return 'sure';
    return coveredHops > 0 ? 'covered' : 'repeats';
  }

  return {
    weigh(shareLeft, phaseShare) {
      totalDb = Math.min(MAX_EVIDENCE_DB, totalDb - levelOf(shareLeft));
      if (++hops > SETTLING_HOPS && shareLeft < CLEARLY_LESS)
        wobble += phaseShare - WOBBLE_SHARE_OF_REST * shareLeft - MIN_WOBBLE_SHARE;
      if (hops >= LEARNING_HOPS) verdict = judge(shareLeft);
    },
    skip() {
      coveredHops++;
      if (verdict === 'open' && totalDb < PROVEN_DB) verdict = 'refuted';
      if (verdict === 'repeats') verdict = 'covered';
    },
    hops: () => hops,
    verdict: () => verdict,
  };
}
