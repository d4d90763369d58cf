// Ways in which people change their own voice while they practice.
import { HOP_MS, HOP_SAMPLES, semitonesBetween } from '../../src/pitch';
import type { PitchFrame } from '../../src/types';
import { summarize, trackAll } from '../pitch/detector/support';
import { cutUp, transposed } from './acoustics';
import { amplified } from './levels';
import { concat, silence } from './signals';
import type { Voices } from './staging';

const PHRASE_GAP_MS = 250;
const FADE_MS = 600;
/** A change of level takes about 10 ms, so that it does not click. */
const GAIN_STEP = 1 / HOP_SAMPLES;

const voicedFrames = (speech: Float32Array): PitchFrame[] => trackAll(speech).filter(({ voiced }) => voiced);

/** Each frame's gain holds until the next voiced frame. */
function withGains(speech: Float32Array, frames: PitchFrame[], gainsDb: number[]): Float32Array {
  let [next, target, gain] = [0, 1, 1];
  return speech.map((sample, i) => {
    if (next < frames.length && (i / HOP_SAMPLES + 2) * HOP_MS >= frames[next].tMs)
      target = 10 ** (gainsDb[next++] / 20);
    gain += GAIN_STEP * (target - gain);
    return sample * gain;
  });
}

/** The last 0.6 s of each phrase are softer: by the full amount from half-way through them. */
export function withFadedEndings(speech: Float32Array, db: number): Float32Array {
  const frames = voicedFrames(speech);
  const endings = frames.filter(({ tMs }, i) => (frames[i + 1]?.tMs ?? Infinity) - tMs > PHRASE_GAP_MS);
  const gainsDb = frames.map(({ tMs }) => {
    const leftMs = endings.find((ending) => ending.tMs >= tMs)!.tMs - tMs;
    return -db * Math.max(0, Math.min(1, 2 * (1 - leftMs / FADE_MS)));
  });
  return withGains(speech, frames, gainsDb);
}

/** Louder above the speaker's median and softer below it, up to an octave each way. */
export function withLevelFollowingPitch(speech: Float32Array, dbPerSemitone: number): Float32Array {
  const frames = voicedFrames(speech);
  const { medianHz } = summarize(frames)!;
  const gainsDb = frames.map(({ hz }) => dbPerSemitone * Math.max(-12, Math.min(12, semitonesBetween(medianHz, hz!))));
  return withGains(speech, frames, gainsDb);
}

/** The same speaker, half an octave away: higher for a low voice, and lower for a high one. */
export const secondVoice = ({ speech, isHigh }: Voices, softerDb: number): Float32Array =>
  amplified(transposed(speech, isHigh ? -6 : 6), -softerDb);

export function inTurns(first: Float32Array, second: Float32Array, turnSec: number): Float32Array {
  const [ones, others] = [first, second].map((speech) => cutUp(speech, turnSec));
  return concat(...ones.slice(0, others.length).flatMap((turn, index) => [turn, others[index]]));
}

/** Each half second stands for a word, and is repeated in the second voice. */
export function saidTwice(voices: Voices, softerDb: number): Float32Array {
  const twice = (word: Float32Array) => [word, secondVoice({ ...voices, speech: word }, softerDb)];
  const words = cutUp(voices.speech, 0.5).flatMap(twice);
  return concat(...words.flatMap((word) => [word, silence(0.15)]));
}
