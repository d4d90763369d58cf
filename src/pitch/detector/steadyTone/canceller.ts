import type { SteadyTone } from '../../../types';
import type { Candidate } from '../candidates';
import { MIN_MISMATCH } from '../correlation';
import { WIDE_HOP_SAMPLES } from '../frontEnd';
import type { Speaker } from '../speaker';
import { CLEARLY_LESS } from './evidence';
import { createToneModel, type ToneModel } from './model';

/** A tone closer than this to the speaker's level is meant to be heard, as from a tuner or a piano. */
const BACKGROUND_UNDER_DB = 8;
/** Before any voice, only mains hum is known for background, and only up to the level that a room gives it. */
const MAX_HUM_DBFS = -34;
/** Two models this close are of one machine, which has grown louder or nearer. */
const SAME_CYCLE_HZ = 0.2;

export type ToneCanceller = {
  /** Takes the background tone out of one hop, in place. */
  clean(hop: Float32Array): void;
  /** Offers a pitch that may be a steady tone. One is on trial at a time. */
  tryPitch(candidate: Candidate, levelDb: number): void;
  dropTrial(): void;
  /** The tone being subtracted, once it cannot be anyone's note. */
  sureTone(): SteadyTone | null;
};

const predicts = (model: ToneModel): boolean => model.verdict() !== 'open' && model.verdict() !== 'refuted';
const isSure = (model: ToneModel): boolean => model.verdict() === 'sure' || model.verdict() === 'outlasted';

/**
 * Subtracts a learned copy of a steady background tone, at any pitch. A notch filter would also cut a voice at that
 * pitch; this leaves the voice alone, and changes nothing at all until a tone has been proven.
 */
export function createToneCanceller(speaker: Speaker): ToneCanceller {
  const residual = new Float32Array(WIDE_HOP_SAMPLES);
  const trialResidual = new Float32Array(WIDE_HOP_SAMPLES);
  let trial: ToneModel | null = null;
  let trialMismatch = 0;
  let background: ToneModel | null = null;

  const isUnderSpeaker = (levelDb: number, byDb: number): boolean =>
    speaker.isHeard() && speaker.underDb(levelDb) > byDb;
  const isFaint = (levelDb: number, byDb: number): boolean => levelDb < MAX_HUM_DBFS || isUnderSpeaker(levelDb, byDb);

  /** A tone that is turned up to the speaker's own level is meant to be heard after all. */
  const staysBackground = (model: ToneModel): boolean => predicts(model) && isFaint(model.tone().levelDb, 0);

  function becomesBackground(model: ToneModel): boolean {
    const { cycleHz, levelDb } = model.tone();
    const isKnown = background !== null && Math.abs(cycleHz - background.tone().cycleHz) < SAME_CYCLE_HZ;
    if (isKnown || !speaker.isHeard()) return isFaint(levelDb, BACKGROUND_UNDER_DB) && (isKnown || model.isMainsHum());
    if (model.verdict() === 'outlasted') return staysBackground(model);
    return model.verdict() !== 'repeats' && isUnderSpeaker(levelDb, BACKGROUND_UNDER_DB);
  }

  function runTrial(model: ToneModel, hop: Float32Array, shareToBeat: number): void {
    const isBetter = model.follow(hop, trialResidual) < shareToBeat;
    if (model.verdict() === 'open') return;
    if (!isBetter || !predicts(model)) trial = null;
    else if (becomesBackground(model)) [background, trial] = [model, null];
  }

  return {
    clean(hop) {
      const shareLeft = background ? background.follow(hop, residual) : Infinity;
      if (background && !staysBackground(background)) background = null;
      if (trial) runTrial(trial, hop, CLEARLY_LESS * shareLeft);
      // Subtracting a tone that has stopped would play it.
      if (background && CLEARLY_LESS * shareLeft < 1) hop.set(residual);
    },
    tryPitch({ periodSec, narrowHeight }, levelDb) {
      if (speaker.isSure() && !isUnderSpeaker(levelDb, BACKGROUND_UNDER_DB)) return;
      // A trial that began in the tail of a word began at the wrong pitch, and is better begun again.
      const mismatch = 1 + MIN_MISMATCH - narrowHeight;
      if (trial && (predicts(trial) || mismatch > CLEARLY_LESS * trialMismatch)) return;
      [trial, trialMismatch] = [createToneModel(1 / periodSec), mismatch];
    },
    dropTrial: () => void (trial = null),
    sureTone: () => (background && isSure(background) ? background.tone() : null),
  };
}
