import { concat, seededRandom, silence, SPEAKING_DBFS, tone, voice } from './signals';

/** Gliding "words" with pauses between them, at least `seconds` long. */
export function glidingWords(centreHz: number, seconds: number, dbfs = SPEAKING_DBFS): Float32Array {
  const random = seededRandom(7);
  const parts: Float32Array[] = [];
  for (let elapsed = 0; elapsed < seconds;) {
    const [length, pause, phase] = [0.45 + 0.7 * random(), 0.08 + 0.2 * random(), 6.3 * random()];
    const semitones = (t: number) => 2.6 * Math.sin(phase + 6 * t) + 1.6 * Math.sin(elapsed + t);
    parts.push(
      voice((t) => centreHz * 2 ** (semitones(t) / 12), length, dbfs),
      silence(pause),
    );
    elapsed += length + pause;
  }
  return concat(...parts);
}

/** 150 and 300 Hz in turn, half a second each. */
export const octaveAlternation = (seconds: number): Float32Array => tone((t) => (t % 1 < 0.5 ? 150 : 300), seconds);
