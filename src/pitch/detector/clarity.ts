import type { BandWindow } from './band';
import type { Candidate } from './candidates';
import { peakNear, withoutNoise } from './correlation';
import { MIN_CLARITY } from './limits';

/** The frame stands for the 10 ms around its centre, and a syllable may start or end anywhere in them. */
const SHIFT_SEC = 0.005;

/** How well the sound matches itself one period later, from 0 to 1: at the frame's centre, or else at either end. */
export function measureClarity(candidate: Candidate, narrow: BandWindow, noiseShare: number): number {
  const atCentre = withoutNoise(Math.max(candidate.height, candidate.narrowHeight), noiseShare);
  if (atCentre >= MIN_CLARITY) return atCentre;
  const atEnds = [-SHIFT_SEC, SHIFT_SEC].map((shiftSec) => peakNear(narrow, candidate.periodSec, shiftSec).height);
  return Math.max(atCentre, withoutNoise(Math.max(...atEnds), noiseShare));
}
