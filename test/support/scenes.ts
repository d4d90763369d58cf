import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { cutUp, telephoneBand, transposed } from './acoustics';
import { type Background, hum, looped, motor, music, rings } from './backgrounds';
import { amplified } from './levels';
import { concat, mix, rms, silence, SPEAKING_DBFS } from './signals';

/** Both voices are at speaking level. The other is high where the speaker is low, and the reverse. */
export type Voices = { speech: Float32Array; other: Float32Array; isHigh: boolean };

type Take = {
  sound: Float32Array;
  /** The sound whose result it should have, where that is not the speech alone. */
  even?: Float32Array;
};

export type Scene = {
  name: string;
  /** How far the result may move: the median in cents, and the spread in semitones. */
  limit: [number, number];
  /** The scene changes the user's own voice, so 95% of that has to stay. */
  isOwnVoice?: boolean;
  takes(voices: Voices): Take[];
};

const ALONE_SEC = 2;
const SOFTER_DB = 15;

const padded = (speech: Float32Array, afterSec = ALONE_SEC) => concat(silence(ALONE_SEC), speech, silence(afterSec));

function over(speech: Float32Array, backgrounds: Background[], afterSec?: number): Take {
  const scene = padded(speech, afterSec);
  return { sound: backgrounds.map((background) => background(scene.length / SAMPLE_RATE_HZ)).reduce(mix, scene) };
}

const overEach =
  (backgrounds: Background[]): Scene['takes'] =>
  ({ speech }) =>
    backgrounds.map((background) => over(speech, [background]));

const overTalker =
  (afterSec: number): Scene['takes'] =>
  ({ speech, other }) =>
    [20, 26].map((underDb) =>
      over(speech, [(seconds) => looped(amplified(other, -underDb), Math.round(seconds * SAMPLE_RATE_HZ))], afterSec),
    );

/** The same speaker, practising half an octave away and softer. */
const withSecondVoice =
  (arrange: (first: Float32Array, second: Float32Array) => Float32Array): Scene['takes'] =>
  ({ speech, isHigh }) => {
    const second = transposed(speech, isHigh ? -6 : 6);
    return [{ sound: padded(arrange(speech, amplified(second, -SOFTER_DB))), even: padded(arrange(speech, second)) }];
  };

function inTurns(first: Float32Array, second: Float32Array): Float32Array {
  const [ones, others] = [first, second].map((speech) => cutUp(speech, 3.25));
  return concat(...ones.slice(0, others.length).flatMap((turn, index) => [turn, others[index]]));
}

/** The raised syllables come between the sentences' own, and in the comparison they all come at the end. */
function lively({ speech }: Voices): Take[] {
  const isLoud = (piece: Float32Array) => 20 * Math.log10(rms(piece)) > SPEAKING_DBFS - 3;
  const syllables = cutUp(speech, 0.35).filter(isLoud);
  const pieces = cutUp(speech, 1.2);
  const raised = pieces.map((_, index) => transposed(syllables[index % syllables.length], 9 + (index % 4)));
  const apart = (parts: Float32Array[]) => padded(concat(...parts.flatMap((part) => [part, silence(0.05)])));
  return [{ sound: apart(pieces.flatMap((piece, i) => [piece, raised[i]])), even: apart([...pieces, ...raised]) }];
}

function fallingHalfWay({ speech }: Voices): Take[] {
  const half = speech.length >> 1;
  return [{ sound: padded(concat(speech.subarray(0, half), amplified(speech.subarray(half), -12))) }];
}

function withLostSamples({ speech }: Voices): Take[] {
  const { sound } = over(speech, [hum(50, 8)]);
  return [{ sound: concat(...cutUp(sound, 5).map((piece) => piece.subarray(75))) }];
}

const OWN_VOICE: Scene['limit'] = [15, 0.15];
const MACHINE: Scene['limit'] = [15, 0.3];
const TALKER: Scene['limit'] = [15, 0.4];
const MOTORS_HZ = [97, 143, 173];

/** Ordinary rooms and ways of practising. The room is heard alone for two seconds before and after the speech. */
export const SCENES: Scene[] = [
  { name: 'Quiet room', limit: [3, 0.06], takes: ({ speech }) => [{ sound: padded(speech) }] },
  { name: 'A fall of 12 dB', limit: [6, 0.1], isOwnVoice: true, takes: fallingHalfWay },
  {
    name: 'A softer second voice first',
    limit: OWN_VOICE,
    isOwnVoice: true,
    takes: withSecondVoice((first, second) => concat(second, first)),
  },
  { name: 'The two voices in turns', limit: OWN_VOICE, isOwnVoice: true, takes: withSecondVoice(inTurns) },
  { name: 'Lively speech', limit: OWN_VOICE, isOwnVoice: true, takes: lively },
  { name: 'Hum, 16 dB under', limit: MACHINE, takes: overEach([hum(50, 16), hum(60, 16)]) },
  { name: 'A motor, 16 dB under', limit: MACHINE, takes: overEach(MOTORS_HZ.map((hz) => motor(hz, 16))) },
  { name: 'Hum, 8 dB under, with lost samples', limit: MACHINE, takes: withLostSamples },
  {
    name: 'A wavering motor, 16 dB under',
    limit: MACHINE,
    takes: overEach(MOTORS_HZ.map((hz, index) => motor(hz, 16, 20 - 5 * index))),
  },
  {
    name: 'Two motors, 16 and 18 dB under',
    limit: MACHINE,
    takes: ({ speech }) => [
      over(speech, [motor(97, 16), motor(173, 18)]),
      over(speech, [motor(143, 16), motor(118, 18)]),
    ],
  },
  { name: 'A talker, 20 or 26 dB under', limit: TALKER, takes: overTalker(ALONE_SEC) },
  { name: 'A talker, and Stop a minute late', limit: TALKER, takes: overTalker(60) },
  { name: 'Music, 30 dB under', limit: TALKER, takes: ({ speech }) => [over(speech, [music(30)], 10)] },
  {
    name: 'A phone rings at the end',
    limit: TALKER,
    takes: ({ speech }) => rings().map((ring) => ({ sound: concat(silence(ALONE_SEC), speech, ring) })),
  },
  { name: 'Telephone band', limit: [Infinity, 0.6], takes: ({ speech }) => [{ sound: telephoneBand(speech) }] },
];
