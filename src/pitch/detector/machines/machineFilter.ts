import type { RunCues, SpectralLine } from '../../../types';
import { HOP_MS } from '../../audioFormat';
import { FLOOR_DBFS } from '../limits';
import {
  areSameLines,
  createLineFinder,
  isSameLine,
  type LastingSound,
  levelOfLines,
  LINE_SWELL,
  powerOf,
} from './lines';
import { createMainsWatch, isFaintMains } from './mainsWatch';
import { type Sine, subtractLines } from './notch';

/** A held note that cracks seems to talk over its own lines, but only for a frame or two. */
const HIDDEN_AFTER_FRAMES = 5;
/** Its lines also linger under the words that follow it, but not for this long. */
const PROVEN_AFTER_FRAMES = 70;
/** Long enough that a machine does not show between two sentences. */
const HIDDEN_FOR_MS = 3000;
/** A held note wanders about a semitone from the line that it made. */
const OWN_LINE_TOLERANCE = 0.07;
/** Lines this many times weaker than even a voice's soft sounds are not worth a notch's cost. */
const MAX_VOICE_OVER_LINES = 300;
/** What the notches leave of a wavering machine, as a share of its power. */
const RESIDUE_SHARE = 0.07;

/** A line, with how long and when last a voice was heard over it. */
type TrackedLine = SpectralLine & Sine & { isMains: boolean; framesUnderVoice: number; underVoiceAtMs: number };

const NEW_LINE = { real: 0, imaginary: 0, framesUnderVoice: 0, underVoiceAtMs: -Infinity };

/** All powers here are those of the narrow band, once it is cleaned. */
export type MachineFilter = {
  clean(hop: Float32Array): void;
  hearVoice(hz: number, power: number, run: RunCues): void;
  /** Whether a run may be faint mains hum that has no notch yet. */
  mayBeMains(hz: number, run: RunCues): boolean;
  /** Whether a sound is no more than what is left of the hidden lines. */
  isResidue(power: number): boolean;
  /** The strongest line that is not hidden, if a sound is little more than such lines. */
  steadyLine(power: number): SpectralLine | null;
  /** Those that have gone on under a voice for too long to be its own. */
  provenLines(): readonly SpectralLine[];
};

const isProven = ({ framesUnderVoice }: TrackedLine): boolean => framesUnderVoice >= PROVEN_AFTER_FRAMES;

/** Half the pitch counts as a harmonic, since a thin voice can be read an octave high. */
function isOffHarmonics(lineHz: number, voiceHz: number): boolean {
  const toHarmonicHz = Math.abs(lineHz - voiceHz * Math.round(lineHz / voiceHz));
  return Math.min(toHarmonicHz, Math.abs(lineHz - voiceHz / 2)) > OWN_LINE_TOLERANCE * lineHz;
}

/** A frame keeps its cues, so they must not share a notch's changing state. */
const copyOf = ({ hz, power }: SpectralLine): SpectralLine => ({ hz, power });

/**
 * Hides the lines that someone talks over, until they have stopped talking, or for good under the floor. A held note
 * makes lines too, but nobody can talk while they hold one. Faint mains hum is hidden for as long as it lasts.
 */
export function createMachineFilter(): MachineFilter {
  const findLines = createLineFinder();
  const mainsWatch = createMainsWatch();
  let tracked: TrackedLine[] = [];
  let hidden: TrackedLine[] = [];
  let shown: SpectralLine[] = [];
  let proven: SpectralLine[] = [];
  let hiddenPower = 0;
  let shownPower = 0;
  let nowMs = 0;

  function track(lasting: LastingSound): void {
    const mains = mainsWatch.follow(lasting, proven);
    const others = lasting.lines.filter((line) => !mains.some((other) => isSameLine(line, other)));
    tracked = [...mains, ...others]
      .sort((one, other) => other.power - one.power)
      .map((line) => {
        const isMains = mains.includes(line);
        // A note that swells over the mains makes a line of its own.
        const before = tracked.find((other) => isSameLine(line, other) && (isMains || !other.isMains));
        return { ...(before ?? NEW_LINE), ...line, isMains };
      });

    const hiddenMs = levelOfLines(lasting.lines) > FLOOR_DBFS ? HIDDEN_FOR_MS : Infinity;
    const hidesMains = isFaintMains(mains);
    hidden = tracked.filter((line) => (line.isMains && hidesMains) || nowMs - line.underVoiceAtMs < hiddenMs);
    shown = tracked.filter((line) => !hidden.includes(line)).map(copyOf);
    // The list changes only when its lines do, so a long reading has few lists to go through.
    const provenNow = tracked.filter(isProven);
    if (!areSameLines(provenNow, proven)) proven = provenNow.map(copyOf);
    hiddenPower = powerOf(hidden);
    shownPower = powerOf(shown);
  }

  return {
    clean(hop) {
      nowMs += HOP_MS;
      const lasting = findLines(hop);
      if (lasting) track(lasting);
      if (hidden.length > 0) subtractLines(hidden, hiddenPower, hop);
    },
    hearVoice(hz, power, run) {
      mainsWatch.hearVoice(run);
      if (tracked.length === 0) return;
      const under = power > LINE_SWELL * shownPower ? tracked : hidden;
      const others = under.filter((line) => line.isMains || isOffHarmonics(line.hz, hz));
      if (power > MAX_VOICE_OVER_LINES * powerOf(others)) return;
      for (const line of others) {
        if (++line.framesUnderVoice >= HIDDEN_AFTER_FRAMES || line.isMains) line.underVoiceAtMs = nowMs;
      }
    },
    mayBeMains: (hz, run) => mainsWatch.mayBeMains(nowMs, hz, run),
    isResidue: (power) => power < RESIDUE_SHARE * hiddenPower,
    steadyLine: (power) => (power < LINE_SWELL * shownPower ? shown[0] : null),
    provenLines: () => proven,
  };
}
