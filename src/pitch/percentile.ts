/** Interpolates linearly between the two closest ranks (R's type 7, NumPy's default). */
export function percentileOfSorted(ascending: ArrayLike<number>, percent: number): number {
  const rank = ((ascending.length - 1) * percent) / 100;
  const below = ascending[Math.floor(rank)];
  return below + (ascending[Math.ceil(rank)] - below) * (rank % 1);
}
