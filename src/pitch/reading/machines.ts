import type { SpectralLine } from '../../types';
import { isOnLine, isSameLine, LINE_SWELL } from '../detector';
import type { HeardRun } from './runs';

type Machine = { line: SpectralLine; provenAtMs: number };

function findMachines(runs: readonly HeardRun[]): Machine[] {
  const machines: Machine[] = [];
  for (const { cues, startMs } of runs) {
    const newLines = cues.machineLines.filter((line) => !machines.some((known) => isSameLine(line, known.line)));
    for (const line of newLines) machines.push({ line, provenAtMs: startMs });
  }
  return machines;
}

function isSoundOf({ line, provenAtMs }: Machine, { cues, startMs }: HeardRun): boolean {
  if (cues.steadyLine && isSameLine(cues.steadyLine, line)) return true;
  // A machine that has just started makes no line yet. Later it is notched, but leaks a little if it wavers.
  const mostPower = startMs < provenAtMs ? line.power * LINE_SWELL : line.power / LINE_SWELL;
  return isOnLine(cues.hz, line) && cues.power < mostPower;
}

/** Leaves out the machines that went on under the voice, wherever in the reading they are heard alone. */
export function withoutMachines(runs: readonly HeardRun[]): HeardRun[] {
  const machines = findMachines(runs);
  return runs.filter((run) => !machines.some((machine) => isSoundOf(machine, run)));
}
