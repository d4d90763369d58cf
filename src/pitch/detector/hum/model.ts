import { powerAt } from '../limits';
import { createPhaseTracker } from './phaseTracker';
import { createWaveform, isOvertone, learnWaveform, subtractWaveform } from './waveform';

const LOUDEST_HUM_DBFS = -31;
const MEMORY = 0.98;
const PROVEN_DB = 80;
const MAX_EVIDENCE_DB = 160;
const TRIAL_HOPS = 4;
const DOUBT_DB = 0.5;
const VAR_K = 1;
const RES_FLOOR = 0.003;
const TINY = 1e-12;

export type HumModel = {
  /** Writes the hop without the modelled hum into `residual`, learns from it, and returns the share of power left. */
  follow(hop: Float32Array, residual: Float32Array): number;
  verdict(): 'open' | 'proven' | 'refuted';
};

export function createHumModel(nominalHz: number): HumModel {
  const waveform = createWaveform();
  const tracker = createPhaseTracker(nominalHz);
  let totalWeight = 0;
  let evidenceDb = 0;
  let hops = 0;
  let verdict: ReturnType<HumModel['verdict']> = 'open';

  return {
    verdict: () => verdict,
    follow(hop, residual) {
      const phase = tracker.phase();
      const cycles = tracker.cyclesPerHop();
      const fit = subtractWaveform(waveform, phase, cycles, hop, residual);
      const share = (fit.residualPower + TINY) / (fit.inputPower + TINY);
      if (fit.inputPower < powerAt(LOUDEST_HUM_DBFS)) {
        const noise = fit.residualPower + RES_FLOOR * fit.inputPower + TINY;
        totalWeight = MEMORY * totalWeight + 1 / noise;
        learnWaveform(waveform, phase, cycles, residual, Math.min(1, 1 / (noise * totalWeight * cycles)));
        if (++hops > 2) tracker.correct(fit.phaseErrorCycles, (VAR_K * noise) / fit.slopePower);
        evidenceDb = Math.min(MAX_EVIDENCE_DB, evidenceDb - 10 * Math.log10(share) - DOUBT_DB);
        if (hops >= TRIAL_HOPS && evidenceDb < 0) verdict = 'refuted';
        else if (verdict === 'open' && evidenceDb > PROVEN_DB) verdict = isOvertone(waveform) ? 'refuted' : 'proven';
      }
      tracker.nextHop();
      return share;
    },
  };
}
