import { percentileOfSorted } from '../percentile';
import { FLOOR_DBFS } from './limits';

/** Where levelling puts the speaker: an ordinary recording level, 19 dB above the floor. */
const LEVELLED_DBFS = -26;
/** Nearly every syllable peaks within this of the speaker's level, and a voice across the room does not. */
const LOUD_WITHIN_DB = 10;
/** A softer sound is still theirs if it has their usual pitch. */
const SOFT_WITHIN_DB = 15;
/** Their level and their usual pitch, among their recent samples. */
const LEVEL_PERCENTILE = 70;
const PITCH_PERCENTILES = [10, 90];
/** Neighbouring frames say the same, so one in eight is enough. */
const FRAMES_PER_SAMPLE = 8;
/** About five seconds of speech. */
const KEPT_SAMPLES = 30;
/** A second of voice: more than a cough or one word. It takes this much to be sure of a speaker, or to doubt one. */
const CONVINCING_FRAMES = 100;

export type VoiceSample = { hz: number; levelDb: number };

/** How loud and how high the person at the microphone usually is. */
export type Speaker = {
  isHeard(): boolean;
  isSure(): boolean;
  /** How far under the speaker a level is. Until a voice is heard, they are taken to need no levelling. */
  underDb(levelDb: number): number;
  isAboveFloor(levelDb: number): boolean;
  isUsualPitch(hz: number): boolean;
  /** No more than half an octave under their usual pitch. */
  isWithinReach(hz: number): boolean;
  isLoud(peakDb: number): boolean;
  couldSay(hz: number, peakDb: number): boolean;
  /** Takes a frame of a voice. One that is not theirs takes their place if it goes on. */
  follow(hz: number, levelDb: number, isTheirs: boolean): void;
};

const ascending = (values: number[]): Float64Array => new Float64Array(values).sort();

/** `known` is any number of samples of their voice, if it has been heard before. */
export function createSpeaker(known: readonly VoiceSample[] = []): Speaker {
  const samples: VoiceSample[] = [];
  let usualDb = LEVELLED_DBFS;
  let [lowHz, highHz] = [0, Infinity];
  let frames = 0;
  let framesOfAnother = 0;

  function learn(sample: VoiceSample): void {
    if (samples.push(sample) > KEPT_SAMPLES) samples.shift();
    // The loudest samples may all be one shout, so while there are few the median is the safer guide.
    const percent = samples.length < KEPT_SAMPLES ? 50 : LEVEL_PERCENTILE;
    usualDb = percentileOfSorted(ascending(samples.map(({ levelDb }) => levelDb)), percent);
    const pitches = ascending(samples.filter(({ levelDb }) => usualDb - levelDb < LOUD_WITHIN_DB).map(({ hz }) => hz));
    [lowHz, highHz] = PITCH_PERCENTILES.map((edge) => percentileOfSorted(pitches, edge));
  }

  if (known.length >= KEPT_SAMPLES) {
    for (let i = 0; i < KEPT_SAMPLES; i++) learn(known[Math.floor((i * known.length) / KEPT_SAMPLES)]);
    frames = KEPT_SAMPLES * FRAMES_PER_SAMPLE;
  }

  const isSure = (): boolean => frames > CONVINCING_FRAMES;
  const isUsualPitch = (hz: number): boolean => hz >= lowHz && hz <= highHz;

  return {
    isHeard: () => frames > 0,
    isSure,
    underDb: (levelDb) => usualDb - levelDb,
    isAboveFloor: (levelDb) => levelDb - usualDb + LEVELLED_DBFS > FLOOR_DBFS,
    isUsualPitch,
    isWithinReach: (hz) => hz * Math.SQRT2 > lowHz,
    isLoud: (peakDb) => usualDb - peakDb < LOUD_WITHIN_DB,
    couldSay: (hz, peakDb) => !isSure() || usualDb - peakDb < (isUsualPitch(hz) ? SOFT_WITHIN_DB : LOUD_WITHIN_DB),
    follow(hz, levelDb, isTheirs) {
      framesOfAnother = isTheirs ? 0 : framesOfAnother + 1;
      if (framesOfAnother > CONVINCING_FRAMES) framesOfAnother = frames = samples.length = 0;
      if (framesOfAnother > 0 && !isUsualPitch(hz)) return;
      if (frames++ % FRAMES_PER_SAMPLE > 0) return;
      // A shout or a laugh lifts the level only so far that the speech after it is still theirs.
      learn({ hz, levelDb: isSure() ? Math.min(levelDb, usualDb + LOUD_WITHIN_DB) : levelDb });
    },
  };
}
