import { percentileOfSorted } from '../percentile';

const MEDIAN_FRAMES = 5;

/** Smooths with the median of the last five frames. A gap starts afresh, so no word borrows from the one before. */
export function createRunningMedian(): (hz: number | null) => number | null {
  const byArrival: number[] = [];
  const ascending: number[] = [];

  return (hz) => {
    if (hz === null) {
      byArrival.length = ascending.length = 0;
      return null;
    }
    if (byArrival.push(hz) > MEDIAN_FRAMES) ascending.splice(ascending.indexOf(byArrival.shift()!), 1);
    let slot = ascending.length;
    for (; slot > 0 && ascending[slot - 1] > hz; slot--) ascending[slot] = ascending[slot - 1];
    ascending[slot] = hz;
    return percentileOfSorted(ascending, 50);
  };
}
