import { between, trackAll, vowel } from '../pitch/detector/support';
import { transposed } from './acoustics';
import { amplified } from './levels';
import { delayUntilShownMs, watchLive } from './liveWatch';
import { concat, mix, silence, SPEAKING_DBFS, tone, voice } from './signals';
import { wobbling } from './spokenSounds';
import { excerpt, secondsOf, type Voices } from './staging';

type LiveScene = { name: string; measure(voices: Voices): number } & ({ least: number } | { most: number });

const excerptAt = (speech: Float32Array, fromSec: number, seconds: number, dbfs: number): Float32Array =>
  amplified(excerpt(speech, fromSec, seconds), dbfs - SPEAKING_DBFS);

/** Of the frames that the soft sound has after a fresh Start, the percentage that it has after the loud one. */
function percentDrawn(loud: Float32Array, soft: Float32Array): number {
  const before = concat(loud, silence(0.5));
  const fresh = trackAll(silence(secondsOf(before)), soft);
  const afterLoud = trackAll(before, soft);
  const drawn = between(fresh, secondsOf(before)).filter(({ voiced }) => voiced);
  return (100 * drawn.filter(({ tMs }) => afterLoud[(tMs - fresh[0].tMs) / 10].voiced).length) / drawn.length;
}

/** From `sinceSec` until the 220 Hz tone is the number for good. */
function secondsUntilTone(sound: Float32Array, sinceSec: number): number {
  const sights = watchLive(sound);
  const lastOtherMs = sights.findLast(({ shownHz }) => shownHz !== 220)!.heardMs;
  return (lastOtherMs + delayUntilShownMs(sights, 220, lastOtherMs)) / 1000 - sinceSec;
}

const loudSpeech = ({ speech }: Voices) => excerptAt(speech, 1, 6, -18);
const softSpeech = ({ speech }: Voices) => excerptAt(speech, 7, 6, -38);

/** What Live shows must not depend on what it heard before. */
export const LIVE_SCENES: LiveScene[] = [
  {
    name: 'Speech at −38 dBFS after speech at −18, % drawn',
    least: 90,
    measure: (voices) => percentDrawn(loudSpeech(voices), softSpeech(voices)),
  },
  {
    name: 'The same, 7 semitones higher, % drawn',
    least: 90,
    measure: (voices) => percentDrawn(transposed(loudSpeech(voices), -4), transposed(softSpeech(voices), 3)),
  },
  {
    name: 'A glide at −38 dBFS after speech at −18, % drawn',
    least: 90,
    measure: (voices) =>
      percentDrawn(
        loudSpeech(voices),
        voice((t) => 200 * 2 ** (t / 2), 2, -38),
      ),
  },
  {
    name: 'Speech at −38 dBFS after an "aah" at −18, % drawn',
    least: 90,
    measure: (voices) => percentDrawn(vowel(wobbling(110), 4, -18), softSpeech(voices)),
  },
  {
    name: 'A tone at −32 dBFS after speech at −20, seconds until shown',
    most: 0.4,
    measure: ({ speech }) => secondsUntilTone(concat(excerptAt(speech, 1, 6, -20), tone(220, 6, -32)), 6),
  },
  {
    name: 'The same tone after a remark over it, seconds until shown',
    most: 3.4,
    measure: ({ speech }) =>
      secondsUntilTone(mix(tone(220, 12, -32), concat(silence(4), excerptAt(speech, 2, 2, -20))), 6),
  },
  {
    name: 'A talker 36 dB fainter after the user stops, % of time shown',
    most: 1,
    measure({ speech, other }) {
      const sights = watchLive(concat(speech, excerptAt(other, 0, 12, SPEAKING_DBFS - 36)));
      const alone = sights.filter(({ heardMs }) => heardMs / 1000 > secondsOf(speech) + 1);
      return (100 * alone.filter(({ shownHz }) => shownHz !== null).length) / alone.length;
    },
  },
];
