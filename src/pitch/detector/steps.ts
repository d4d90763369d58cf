import { RANGE_STEP_HZ } from '../range';

/** Two cents, which is less than the detector's error on any voice. */
const STEP_TOLERANCE = 0.0012;

/** A tone on a range's edge measures a hair to either side of it, and belongs inside. Any step may be an edge. */
export function settleOnStep(hz: number): number {
  const stepHz = RANGE_STEP_HZ * Math.round(hz / RANGE_STEP_HZ);
  return Math.abs(hz - stepHz) < STEP_TOLERANCE * hz ? stepHz : hz;
}
