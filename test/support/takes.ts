// Scenes in which every take counts, since a mean over speakers hides the few that go wrong.
import { FIRST_RANGE, summarizeFrames } from '../../src/pitch';
import { drift, summarize, trackAll } from '../pitch/detector/support';
import { hum, motor, music, tune } from './backgrounds';
import { amplified, deliveredAt } from './levels';
import { inTurns, saidTwice, secondVoice, withFadedEndings, withLevelFollowingPitch } from './practice';
import { atLevel, concat, silence, SPEAKING_DBFS } from './signals';
import { ALONE_SEC, excerpt, over, padded, secondsOf, talker, type Voices } from './staging';

export type VoicesAndSong = Voices & { song: Float32Array };

export type TakeKind = {
  name: string;
  /** The share of real speakers' takes that may go wrong. */
  mostWrongPct: number;
  /** The right result is then the one with nothing left out, and otherwise that of the speech alone. */
  isOwnVoice?: boolean;
  scenes: Record<string, (voices: VoicesAndSong) => Float32Array>;
};

const WRONG_CENTS = 50;
const WRONG_SEMITONES = 1;
const LATE_STOP_SEC = 60;

const oneAfterAnother = (first: Float32Array, second: Float32Array): Float32Array =>
  padded(concat(first, silence(0.5), second));

const singerAfter =
  (overDb: number) =>
  ({ speech, song }: VoicesAndSong) =>
    oneAfterAnother(speech, atLevel(excerpt(song, 1, 4), SPEAKING_DBFS + overDb));

const overTalker =
  (underDb: number, afterSec: number) =>
  ({ speech, other }: Voices) =>
    over(speech, [talker(other, underDb)], afterSec);

export function interrupted(speech: Float32Array, sound: Float32Array): Float32Array {
  const halfSec = Math.round(secondsOf(speech) / 2);
  return padded(concat(excerpt(speech, 0, halfSec), sound, excerpt(speech, halfSec)));
}

export const TAKE_KINDS: TakeKind[] = [
  {
    name: 'Own voice',
    mostWrongPct: 3,
    isOwnVoice: true,
    scenes: {
      'endings faded by 15 dB': ({ speech }) => padded(withFadedEndings(speech, 15)),
      'level following pitch at 1.5 dB a semitone': ({ speech }) => padded(withLevelFollowingPitch(speech, 1.5)),
      'words repeated in a second voice, 12 dB softer': (voices) => padded(saidTwice(voices, 12)),
      'a second voice 15 dB softer, in turns of 1.2 s': (voices) =>
        padded(inTurns(voices.speech, secondVoice(voices, 15), 1.2)),
      'that voice in turns of 3 s': (voices) => padded(inTurns(voices.speech, secondVoice(voices, 15), 3)),
      'that voice first': (voices) => padded(concat(secondVoice(voices, 15), voices.speech)),
    },
  },
  {
    name: 'At the ends',
    mostWrongPct: 20,
    scenes: {
      'a singer after the passage, 8 dB over it': singerAfter(8),
      'a singer after the passage, 30 dB over it': singerAfter(30),
      'a tune after the passage': ({ speech }) => oneAfterAnother(speech, tune(4, SPEAKING_DBFS + 8)),
      'another speaker before the passage, 10 dB under': ({ speech, other }) =>
        oneAfterAnother(amplified(excerpt(other, 1, 4), -10), speech),
    },
  },
  {
    name: 'Machines',
    mostWrongPct: 4,
    scenes: {
      'hum 8 dB under': ({ speech }) => over(speech, [hum(60, 8)]),
      'a wavering motor': ({ speech }) => over(speech, [motor(143, 16, 15)]),
      'a motor that starts after 9 s': ({ speech }) =>
        over(speech, [(seconds) => concat(silence(9), motor(113, 16, 5)(seconds))]),
    },
  },
  {
    name: 'Faint voices',
    mostWrongPct: 18,
    scenes: {
      'a talker 20 dB under': overTalker(20, ALONE_SEC),
      'a talker 26 dB under': overTalker(26, ALONE_SEC),
      'a talker 20 dB under, and Stop a minute late': overTalker(20, LATE_STOP_SEC),
      'a talker 26 dB under, and Stop a minute late': overTalker(26, LATE_STOP_SEC),
      'a talker 26 dB under, only after the passage': ({ speech, other }) =>
        oneAfterAnother(speech, talker(other, 26)(20)),
      'a talker 24 dB under, in a pause of 6 s': ({ speech, other }) => interrupted(speech, talker(other, 24)(6)),
      'music 30 dB under': ({ speech }) => over(speech, [music(30)], 10),
    },
  },
];

export type Verdict = { cents: number; semitones: number; isWrong: boolean; isReplaced: boolean };

/** Compares a take's result, with its speech at that level, with the result that it should have. */
export function judgeTake({ isOwnVoice }: TakeKind, { speech }: Voices, sound: Float32Array, dbfs: number): Verdict {
  const frames = trackAll(deliveredAt(sound, dbfs));
  const right = (isOwnVoice ? summarizeFrames(frames, FIRST_RANGE) : summarize(trackAll(speech)))!;
  const result = summarize(frames);
  const [cents, semitones] = drift(right, result);
  const isWrong = cents > WRONG_CENTS || semitones > WRONG_SEMITONES;
  return { cents, semitones, isWrong, isReplaced: (result?.voicedSec ?? 0) < right.voicedSec / 2 };
}
