import type { SpectralLine } from '../../../types';
import { NARROW_RATE_HZ } from '../frontEnd';
import { LINE_SWELL } from './lines';

/** Wide enough to follow a motor that wavers. A narrower notch also rings for longer after each word. */
const NOTCH_WIDTH_HZ = 24;
/** Under a sound this many times their lines' power, the notches slow their learning, or they would learn the voice. */
const MAX_SOUND_FOR_FULL_LEARNING = 8;

/** The sine that a notch subtracts, as a point that turns at its line's frequency. */
export type Sine = { real: number; imaginary: number };

/**
 * Subtracts the sine from the hop, and corrects it by a little of what is left after each sample. That makes a notch
 * filter. `learning`, from 0 to 1, scales the corrections, and so the notch's width.
 */
function subtractLine(line: SpectralLine & Sine, learning: number, hop: Float32Array): void {
  const radiansPerHz = (2 * Math.PI) / NARROW_RATE_HZ;
  const cos = Math.cos(radiansPerHz * line.hz);
  const sin = Math.sin(radiansPerHz * line.hz);
  const correction = radiansPerHz * NOTCH_WIDTH_HZ * learning;
  let { real, imaginary } = line;
  for (let i = 0, count = hop.length; i < count; i += 1) {
    const left = hop[i] - real;
    const corrected = real + correction * left;
    hop[i] = left;
    real = corrected * cos - imaginary * sin;
    imaginary = corrected * sin + imaginary * cos;
  }
  // The sine grows no louder than its line can be, so a louder voice at that pitch gets through.
  const power = (real * real + imaginary * imaginary) / 2;
  const scale = Math.min(1, Math.sqrt((LINE_SWELL * line.power) / power));
  line.real = real * scale;
  line.imaginary = imaginary * scale;
}

/** Takes the lines out of the hop. `power` is that of all of them together. */
export function subtractLines(lines: (SpectralLine & Sine)[], power: number, hop: Float32Array): void {
  let energy = 0;
  for (let i = 0, count = hop.length; i < count; i += 1) energy += hop[i] * hop[i];
  const learning = Math.min(1, (MAX_SOUND_FOR_FULL_LEARNING * power * hop.length) / energy);
  for (let i = 0; i < lines.length; i++) subtractLine(lines[i], learning, hop);
}
