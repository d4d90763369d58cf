const FRAMES = 5;
const MIDDLE = 2;

/**
 * Smooths with the median of the last five frames, and gives null until five in a row are voiced.
 * A median of fewer would let a stray frame through, and one across a gap would borrow from the word before.
 */
export function createFiveFrameMedian(): (hz: number | null) => number | null {
  const byArrival: number[] = [];
  const ascending: number[] = [];

  return (hz) => {
    if (hz === null) {
      byArrival.length = ascending.length = 0;
      return null;
    }
    if (byArrival.push(hz) > FRAMES) ascending.splice(ascending.indexOf(byArrival.shift()!), 1);
    let slot = ascending.length;
    for (; slot > 0 && ascending[slot - 1] > hz; slot--) ascending[slot] = ascending[slot - 1];
    ascending[slot] = hz;
    return ascending.length === FRAMES ? ascending[MIDDLE] : null;
  };
}
