import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { type Background, looped } from './backgrounds';
import { amplified } from './levels';
import { concat, mix, silence } from './signals';

/** Both voices are at speaking level. The other is high where the speaker's is low, and the reverse. */
export type Voices = { speech: Float32Array; other: Float32Array; isHigh: boolean };

/** How long the room is heard alone before and after the speech. */
export const ALONE_SEC = 2;

export const secondsOf = (sound: Float32Array): number => sound.length / SAMPLE_RATE_HZ;

export const excerpt = (sound: Float32Array, fromSec: number, seconds = Infinity): Float32Array =>
  sound.subarray(fromSec * SAMPLE_RATE_HZ, (fromSec + seconds) * SAMPLE_RATE_HZ);

export const padded = (speech: Float32Array, afterSec = ALONE_SEC): Float32Array =>
  concat(silence(ALONE_SEC), speech, silence(afterSec));

export function over(speech: Float32Array, backgrounds: Background[], afterSec?: number): Float32Array {
  const scene = padded(speech, afterSec);
  return backgrounds.map((background) => background(secondsOf(scene))).reduce(mix, scene);
}

export const talker =
  (speech: Float32Array, underDb: number): Background =>
  (seconds) =>
    looped(amplified(speech, -underDb), Math.round(seconds * SAMPLE_RATE_HZ));
