import type { RunCues, SpectralLine } from '../../../types';
import { isSameLine, type LastingSound, levelOfLines, LINE_SWELL, powerOf } from './lines';
import { isGridPitch, mainsAmong } from './mains';

/** A louder sound may be a tone that the user means to measure. */
const FAINT_MAINS_DBFS = -34;
/** A microphone may still be waking during the first spectrum, and hardly anyone has begun to hum by the second. */
const OPENING_SPECTRA = 2;
/** By then the notches have settled, and the frames from before them have been decided. */
const NOTCHED_BY_MS = 450;

type MainsWatch = {
  /** Takes each spectrum, with the lines proven so far. Returns those of the mains, even under a louder sound. */
  follow(lasting: LastingSound, proven: SpectralLine[]): SpectralLine[];
  hearVoice(run: RunCues): void;
  /** Whether a run may be faint hum that has no notch yet. */
  mayBeMains(nowMs: number, hz: number, run: RunCues): boolean;
};

export const isFaintMains = (mains: SpectralLine[]): boolean => levelOfLines(mains) < FAINT_MAINS_DBFS;

/** Tells mains hum from a person who hums at its pitch: it was there at Start, or it went on under a voice. */
export function createMainsWatch(): MainsWatch {
  let mains: SpectralLine[] = [];
  let spectra = 0;
  /** The most that what looked like mains at Start can account for. */
  let humPower = Infinity;
  let movingPower = Infinity;

  function findAtStart(lines: SpectralLine[]): SpectralLine[] {
    const found = mainsAmong(lines);
    humPower = LINE_SWELL * powerOf(found);
    // A voice that is already moving, and is no louder than the lines, has made them.
    return spectra === OPENING_SPECTRA && movingPower > humPower ? found : [];
  }

  return {
    follow({ lines, stillHolds }, proven) {
      if (++spectra <= OPENING_SPECTRA) mains = findAtStart(lines);
      else mains = mainsAmong((mains.length > 0 ? mains : proven).filter(stillHolds));
      // Matching with the lines as first found keeps a note that swells over them from being taken along.
      return mains.map((line) => lines.find((other) => isSameLine(line, other)) ?? line);
    },
    hearVoice({ hasMoved, power }) {
      if (hasMoved) movingPower = power;
    },
    mayBeMains(nowMs, hz, { hasMoved, levelDb, power }) {
      if (hasMoved || levelDb > FAINT_MAINS_DBFS) return false;
      // Nobody holds a note as low as the grid's own frequency, so that is hum whenever it starts.
      return isGridPitch(hz) || (nowMs < NOTCHED_BY_MS && power < humPower);
    },
  };
}
