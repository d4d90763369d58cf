import type { SpectralLine } from '../../types';
import { isSameLine, LINE_SWELL } from '../detector';
import { semitonesBetween } from '../notes';
import type { HeardRun } from './runs';

/** A motor's speed wavers by less than this, and its notch then lets up to this share of its power through. */
const WAVER_SEMITONES = 0.5;
const LEAKED_SHARE = 0.5;

type Machine = { line: SpectralLine; provenAtMs: number };

function findMachines(runs: readonly HeardRun[]): Machine[] {
  const machines: Machine[] = [];
  const changes = runs.filter(({ cues }, index) => cues.machineLines !== runs[index - 1]?.cues.machineLines);
  for (const { cues, startMs } of changes) {
    const newLines = cues.machineLines.filter((line) => !machines.some((known) => isSameLine(line, known.line)));
    for (const line of newLines) machines.push({ line, provenAtMs: startMs });
  }
  return machines;
}

function isSoundOf({ line, provenAtMs }: Machine, { cues, startMs }: HeardRun): boolean {
  if (cues.steadyLine && isSameLine(cues.steadyLine, line)) return true;
  // A machine that has just started makes no line yet. Once it is proven, only a leak is left of it.
  const mostPower = line.power * (startMs < provenAtMs ? LINE_SWELL : LEAKED_SHARE);
  return cues.power < mostPower && Math.abs(semitonesBetween(line.hz, cues.hz)) < WAVER_SEMITONES;
}

/** Leaves out the machines that went on under the voice, wherever in the reading they are heard alone. */
export function withoutMachines(runs: readonly HeardRun[]): HeardRun[] {
  const machines = findMachines(runs);
  return runs.filter((run) => !machines.some((machine) => isSoundOf(machine, run)));
}
