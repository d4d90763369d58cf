import { powerAt } from '../limits';
import { createPhaseTracker } from './phaseTracker';
import { createWaveform, hasLowHarmonics, learnWaveform, subtractWaveform, waveformPower } from './waveform';

/** Anything louder is someone's steady note, even at 100 or 120 Hz. */
const MAX_HUM_POWER = powerAt(-34.5);
/** Louder hops are speech, and only nudge the phase. The margin is for buzz, whose power comes in bursts. */
const MAX_LEARNED_POWER = powerAt(-29);
/** The waveform is a weighted mean over about the last 50 faint hops. */
const WEIGHT_KEPT_PER_HOP = 0.98;
/** No hop counts as cleaner than 20 dB, so that the model can still follow a hum that changes. */
const MIN_NOISE_SHARE = 0.01;
/** Low-pitched noise changes slowly: a hop holds about this many independent samples of it. */
const INDEPENDENT_SAMPLES_PER_HOP = 4;
/** Clean hum gathers this in about five hops. A voice does not stay in step for long enough. */
const PROVEN_EVIDENCE_DB = 80;
/** The cap lets a hum that has stopped be dropped within a few hops. */
const MAX_EVIDENCE_DB = 160;
/** A model that takes out less than this is not worth keeping. */
const MIN_GAIN_DB = 0.5;
/** Two hops to hear one cycle, and two to predict the next. */
const TRIAL_HOPS = 4;
/** Keeps silence from dividing by zero. */
const TINY = 1e-12;

export type Verdict = 'open' | 'proven' | 'refuted';

export type HumModel = {
  /** Writes the hop without the modelled hum into `residual`, learns from it, and returns the share of power left. */
  follow(hop: Float32Array, residual: Float32Array): number;
  verdict(): Verdict;
};

/**
 * The guess that there is hum near one mains frequency. Each faint hop is predicted before it is learned from, and the
 * decibels that the predictions take out are added up as evidence, as in a sequential likelihood-ratio test.
 */
export function createHumModel(nominalHz: number): HumModel {
  const waveform = createWaveform();
  const tracker = createPhaseTracker(nominalHz);
  let totalWeight = 0;
  let evidenceDb = 0;
  let hopsLearned = 0;
  let verdict: Verdict = 'open';

  /** Hops count by the inverse of their noise, so a pause outweighs faint speech. */
  function learn(hop: Float32Array, cycles: number, noisePower: number): void {
    totalWeight = WEIGHT_KEPT_PER_HOP * totalWeight + 1 / noisePower;
    const hopShare = 1 / noisePower / totalWeight;
    learnWaveform(waveform, tracker.phase(), cycles, hop, Math.min(1, hopShare / cycles));
    tracker.absorb(hopShare);
    hopsLearned++;
  }

  function judge(shareLeft: number): Verdict {
    evidenceDb = Math.min(MAX_EVIDENCE_DB, evidenceDb - 10 * Math.log10(shareLeft) - MIN_GAIN_DB);
    if (hopsLearned < TRIAL_HOPS) return 'open';
    if (evidenceDb < 0) return 'refuted';
    if (verdict === 'open' && evidenceDb < PROVEN_EVIDENCE_DB) return 'open';
    const isHum = waveformPower(waveform) < MAX_HUM_POWER && (verdict === 'proven' || hasLowHarmonics(waveform));
    return isHum ? 'proven' : 'refuted';
  }

  return {
    verdict: () => verdict,
    follow(hop, residual) {
      const cycles = tracker.cyclesPerHop();
      const fit = subtractWaveform(waveform, tracker.phase(), cycles, hop, residual);
      const shareLeft = (fit.residualPower + TINY) / (fit.inputPower + TINY);
      const noisePower = fit.residualPower + MIN_NOISE_SHARE * fit.inputPower + TINY;
      tracker.correct(fit.phaseErrorCycles, noisePower / fit.slopePower / INDEPENDENT_SAMPLES_PER_HOP);
      if (!tracker.isNearNominal()) {
        verdict = 'refuted';
      } else if (fit.inputPower < MAX_LEARNED_POWER) {
        learn(hop, cycles, noisePower);
        verdict = judge(shareLeft);
      }
      tracker.nextHop();
      return shareLeft;
    },
  };
}
