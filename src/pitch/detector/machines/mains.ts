import type { SpectralLine } from '../../../types';

const GRIDS_HZ = [50, 60];
/** How far a grid strays from its frequency, with the error of measuring it. */
const GRID_TOLERANCE = 0.015;
/** Higher harmonics lie so close together that a voice's meet them by chance. */
const LAST_TELLING_HARMONIC = 6;
/** Transformers and lamps hum at twice the grid's frequency. */
const HUM_HARMONIC = 2;

/** Which harmonic of that grid a frequency is, or 0 if it is none. */
function harmonicOf(hz: number, gridHz: number): number {
  const nearest = Math.round(hz / gridHz);
  return Math.abs(hz - nearest * gridHz) < GRID_TOLERANCE * hz ? nearest : 0;
}

export const isGridPitch = (hz: number): boolean => GRIDS_HZ.some((gridHz) => harmonicOf(hz, gridHz) === 1);

/** Those of the lines that together make mains hum. A tone at 150 or 240 Hz lies on the same harmonics, and is none. */
export function mainsAmong(lines: readonly SpectralLine[]): SpectralLine[] {
  const [one, other] = GRIDS_HZ.map((gridHz) => {
    const onGrid = lines.filter(({ hz }) => harmonicOf(hz, gridHz) > 0);
    const telling = onGrid.map(({ hz }) => harmonicOf(hz, gridHz)).filter((number) => number <= LAST_TELLING_HARMONIC);
    const lowest = Math.min(...telling);
    return lowest <= HUM_HARMONIC || telling.some((number) => number % lowest > 0) ? onGrid : [];
  });
  return one.length > other.length ? one : other;
}
