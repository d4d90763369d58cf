const NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const A4_HZ = 440;
const A4_MIDI = 69;

export function semitonesBetween(fromHz: number, toHz: number): number {
  return 12 * Math.log2(toHz / fromHz);
}

/** The nearest equal-tempered note, such as "A3". */
export function noteName(hz: number): string {
  const midi = Math.round(A4_MIDI + semitonesBetween(A4_HZ, hz));
  return `${NAMES[midi % 12]}${Math.floor(midi / 12) - 1}`;
}
