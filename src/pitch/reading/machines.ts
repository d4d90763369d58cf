import type { HeardRun, RunCues, SpectralLine } from '../../types';
import { MIN_VOICED_FRAMES } from './minimum';
import { framesIn } from '../detector/loudLevel';
import { isSameLine } from '../detector/machines/lines';

const isSpoken = ({ hasMoved, isExact }: RunCues): boolean => hasMoved && !isExact;

/**
 * Leaves out the lines that went on under the voice, wherever in the reading they are heard alone. An exact tone is a
 * ring or a beep, and goes too. But with no more than a few words beside it, it is what is being measured.
 */
export function withoutMachines(runs: readonly HeardRun[], machineLines: readonly SpectralLine[]): HeardRun[] {
  const isMachine = (line: SpectralLine | null) => line && machineLines.some((other) => isSameLine(line, other));
  const others = runs.filter(({ cues }) => !isMachine(cues.steadyLine));
  const allCues = others.map(({ cues }) => cues);
  const spokenFrames = framesIn(allCues.filter(isSpoken));
  const isOfTones = spokenFrames < MIN_VOICED_FRAMES && framesIn(allCues.filter((run) => run.isExact)) > spokenFrames;
  return others.filter(({ cues }) => (isOfTones ? !isSpoken(cues) : !cues.isExact));
}
