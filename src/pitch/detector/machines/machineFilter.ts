import type { SpectralLine } from '../../../types';
import { HOP_MS } from '../../audioFormat';
import { powerAt } from '../decibels';
import { narrowBandLoss } from '../frontEnd';
import { FLOOR_DBFS } from '../limits';
import { createLineFinder, isSameLine, LINE_SWELL } from './lines';
import { NOTCH_WIDTH_HZ, type Sine, subtractLine } from './notch';

/** A held note's line lingers under the words that follow it, but not for this long. */
const PROVEN_AFTER_MS = 1500;
/** Long enough that a machine does not show between two sentences. */
const HIDDEN_FOR_MS = 3000;
/** Under a sound this many times their lines' power, the notches slow their learning, or they would learn the voice. */
const MAX_SOUND_FOR_FULL_LEARNING = 8;
/** Lines this many times weaker than even a voice's soft sounds are not worth a notch's cost. */
const MAX_VOICE_OVER_LINES = 300;
/** What the notches leave of a wavering machine, as a share of its power. */
const RESIDUE_SHARE = 0.1;

/** A line, and when a voice was first and last heard over it. */
type TrackedLine = SpectralLine & Sine & { firstOverMs: number; lastOverMs: number };

/** All powers here are those of the narrow band, once it is cleaned. */
export type MachineFilter = {
  clean(hop: Float32Array): void;
  hearVoice(hz: number, power: number): void;
  /** Whether a sound is no more than what is left of the hidden lines. */
  isResidue(power: number): boolean;
  /** The strongest line that is not hidden, if a sound is little more than such lines. */
  steadyLine(power: number): SpectralLine | null;
  /** Those that have gone on under a voice for too long to be its own. */
  provenLines(): readonly SpectralLine[];
};

const powerOf = (lines: SpectralLine[]): number => lines.reduce((sum, { power }) => sum + power, 0);

const isOffHarmonics = (lineHz: number, voiceHz: number): boolean =>
  Math.abs(lineHz - voiceHz * Math.max(1, Math.round(lineHz / voiceHz))) > NOTCH_WIDTH_HZ / 2;

/**
 * Hides the lines that someone talks over, until they have stopped talking, or for good under the floor. A held note
 * makes lines too, but nobody can talk while they hold one.
 */
export function createMachineFilter(): MachineFilter {
  const findLines = createLineFinder();
  let tracked: TrackedLine[] = [];
  let hidden: TrackedLine[] = [];
  let shown: SpectralLine[] = [];
  let proven: SpectralLine[] = [];
  let hiddenPower = 0;
  let nowMs = 0;

  function track(lines: SpectralLine[]): void {
    tracked = lines.map((line) => {
      const before = tracked.find((other) => isSameLine(line, other));
      return { real: 0, imaginary: 0, firstOverMs: Infinity, lastOverMs: -Infinity, ...before, ...line };
    });
    const fullPower = lines.reduce((sum, { hz, power }) => sum + power * narrowBandLoss(hz), 0);
    const hiddenMs = fullPower > powerAt(FLOOR_DBFS) ? HIDDEN_FOR_MS : Infinity;
    hidden = tracked.filter(({ lastOverMs }) => nowMs - lastOverMs < hiddenMs);
    hiddenPower = powerOf(hidden);
    shown = lines.filter((_, index) => !hidden.includes(tracked[index]));
    proven = lines.filter((_, index) => nowMs - tracked[index].firstOverMs > PROVEN_AFTER_MS);
  }

  return {
    clean(hop) {
      nowMs += HOP_MS;
      const lines = findLines(hop);
      if (lines) track(lines);
      if (hidden.length === 0) return;
      let energy = 0;
      for (let i = 0, count = hop.length; i < count; i += 1) energy += hop[i] * hop[i];
      const learning = Math.min(1, (MAX_SOUND_FOR_FULL_LEARNING * hiddenPower * hop.length) / energy);
      for (let i = 0; i < hidden.length; i++) subtractLine(hidden[i], learning, hop);
    },
    hearVoice(hz, power) {
      const under = power > LINE_SWELL * powerOf(shown) ? tracked : hidden;
      const others = under.filter((line) => isOffHarmonics(line.hz, hz));
      if (power > MAX_VOICE_OVER_LINES * powerOf(others)) return;
      for (const line of others) {
        line.firstOverMs = Math.min(line.firstOverMs, nowMs);
        line.lastOverMs = nowMs;
      }
    },
    isResidue: (power) => power < RESIDUE_SHARE * hiddenPower,
    steadyLine: (power) => (power < LINE_SWELL * powerOf(shown) ? shown[0] : null),
    provenLines: () => proven,
  };
}
