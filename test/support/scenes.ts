import { cutUp, telephoneBand, transposed } from './acoustics';
import { type Background, hum, motor, music, rings } from './backgrounds';
import { amplified } from './levels';
import { inTurns, secondVoice } from './practice';
import { concat, rms, silence, SPEAKING_DBFS } from './signals';
import { ALONE_SEC, over, padded, talker, type Voices } from './staging';

type Take = {
  sound: Float32Array;
  /** The sound whose voiced frames give the right result, where that is not the speech alone. */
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

const SOFTER_DB = 15;

const overEach =
  (backgrounds: Background[], afterSec?: number): Scene['takes'] =>
  ({ speech }) =>
    backgrounds.map((background) => ({ sound: over(speech, [background], afterSec) }));

const overTalker =
  (afterSec: number): Scene['takes'] =>
  (voices) =>
    overEach([talker(voices.other, 20), talker(voices.other, 26)], afterSec)(voices);

const withSecondVoice =
  (arrange: (first: Float32Array, second: Float32Array) => Float32Array): Scene['takes'] =>
  (voices) => {
    const [sound, even] = [SOFTER_DB, 0].map((db) => padded(arrange(voices.speech, secondVoice(voices, db))));
    return [{ sound, even }];
  };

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
  const sound = over(speech, [hum(50, 8)]);
  return [{ sound: concat(...cutUp(sound, 5).map((piece) => piece.subarray(75))) }];
}

const OWN_VOICE: Scene['limit'] = [15, 0.15];
const MACHINE: Scene['limit'] = [15, 0.3];
const TALKER: Scene['limit'] = [15, 0.4];
const MOTORS_HZ = [97, 143, 173];

/** Ordinary rooms and ways of practicing. The room is heard alone for two seconds before and after the speech. */
export const SCENES: Scene[] = [
  { name: 'Quiet room', limit: [3, 0.06], takes: ({ speech }) => [{ sound: padded(speech) }] },
  { name: 'A fall of 12 dB', limit: [6, 0.1], isOwnVoice: true, takes: fallingHalfWay },
  {
    name: 'A softer second voice first',
    limit: OWN_VOICE,
    isOwnVoice: true,
    takes: withSecondVoice((first, second) => concat(second, first)),
  },
  {
    name: 'The two voices in turns',
    limit: OWN_VOICE,
    isOwnVoice: true,
    takes: withSecondVoice((first, second) => inTurns(first, second, 3.25)),
  },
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
      { sound: over(speech, [motor(97, 16), motor(173, 18)]) },
      { sound: over(speech, [motor(143, 16), motor(118, 18)]) },
    ],
  },
  { name: 'A talker, 20 or 26 dB under', limit: TALKER, takes: overTalker(ALONE_SEC) },
  { name: 'A talker, and Stop a minute late', limit: TALKER, takes: overTalker(60) },
  { name: 'Music, 30 dB under', limit: [15, 0.9], takes: overEach([music(30)], 10) },
  {
    name: 'A phone rings at the end',
    limit: TALKER,
    takes: ({ speech }) => rings().map((ring) => ({ sound: concat(silence(ALONE_SEC), speech, ring) })),
  },
  { name: 'Telephone band', limit: [Infinity, 0.6], takes: ({ speech }) => [{ sound: telephoneBand(speech) }] },
];
