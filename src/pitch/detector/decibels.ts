/** The mean square of a signal at this level, where 0 dBFS is an RMS of 1. Also turns a difference into a ratio. */
export function powerAt(db: number): number {
  return 10 ** (db / 10);
}

export function levelOf(power: number): number {
  return 10 * Math.log10(power);
}
