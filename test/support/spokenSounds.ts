import { atLevel, concat, hiss, resonate, seededRandom, silence, SPEAKING_DBFS, tone, voice } from './signals';

const { exp, PI, sin } = Math; // Global lookups are slow inside Jest's sandbox.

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

/** Semitones from the speaker's centre. It drifts down, rises on stressed syllables, and ends as a statement or a question. */
function intonation(seconds: number, random: () => number): (t: number) => number {
  const stresses = Array.from({ length: Math.round(seconds / 0.55) }, (_, index) => ({
    at: 0.2 + 0.55 * index + 0.2 * random(),
    height: 1 + 4 * random(),
  }));
  const ending = random() < 0.25 ? 6 : -2.5;
  const bump = (distance: number) => exp(-distance * distance);
  return (t) =>
    0.8 -
    (3.6 * t) / seconds +
    stresses.reduce((sum, { at, height }) => sum + height * bump((t - at) / 0.13), 0) +
    ending * bump((t - seconds) / 0.25) +
    0.2 * sin(43 * t);
}

/** Sentences with a speaker's intonation: short vowels, parted by consonants, then a breath. At least `seconds` long. */
export function sentences(centreHz: number, seconds: number, seed = 1): Float32Array {
  const random = seededRandom(seed);
  const parts: Float32Array[] = [];
  for (let elapsed = 0; elapsed < seconds;) {
    const length = 1.8 + 1.2 * random();
    const semitonesAt = intonation(length, random);
    let start = 0;
    while (start < length - 0.15) {
      const [from, vowelSec, consonantSec] = [start, 0.16 + 0.42 * random(), 0.05 + 0.08 * random()];
      const buzz = voice((t) => centreHz * 2 ** (semitonesAt(from + t) / 12), vowelSec);
      const vowel = resonate(buzz, 450 + 300 * random(), 400);
      const swelling = vowel.map((sample, i) => sample * sin((PI * i) / vowel.length) ** 0.4);
      parts.push(atLevel(swelling, SPEAKING_DBFS + 6 * (random() - 0.5)));
      parts.push(random() < 0.4 ? hiss(consonantSec, SPEAKING_DBFS - 12) : silence(consonantSec));
      start += vowelSec + consonantSec;
    }
    parts.push(silence(0.3));
    elapsed += start + 0.3;
  }
  return concat(...parts);
}

/** 150 and 300 Hz in turn, half a second each. */
export const octaveAlternation = (seconds: number): Float32Array => tone((t) => (t % 1 < 0.5 ? 150 : 300), seconds);

/** The pitch of a note that a person holds, in two sways that never line up. */
export const wobbling =
  (hz: number, cents = 15) =>
  (t: number): number =>
    hz * 2 ** ((cents * (sin(31 * t) + sin(7.3 * t))) / 2400);
