import { FIRST_RANGE, summarizeFrames } from '../../src/pitch';
import type { PitchFrame } from '../../src/types';
import { drift, mean, summarize } from '../pitch/detector/support';
import { deliveredAt } from './levels';
import type { Scene } from './scenes';
import { SPEAKING_DBFS } from './signals';
import type { Voices } from './staging';

type Track = (samples: Float32Array) => PitchFrame[];
export type SceneDrift = { cents: number; semitones: number; keptPct: number };

/** Builds a scene once for each speaker. The result gives its mean drift for a detector, at each of some levels. */
export function stageScene(scene: Scene, speakers: Voices[]): (track: Track, levelsDbfs: number[]) => SceneDrift[] {
  const takes = speakers.flatMap((voices) => scene.takes(voices).map((take) => ({ even: voices.speech, ...take })));

  return (track, levelsDbfs) => {
    const resultOf = (sound: Float32Array, dbfs: number) => summarize(track(deliveredAt(sound, dbfs)));
    const rightResultOf = (even: Float32Array) => {
      const frames = track(deliveredAt(even, SPEAKING_DBFS));
      return (scene.isOwnVoice ? summarizeFrames(frames, FIRST_RANGE) : summarize(frames))!;
    };
    const evenSounds = [...new Set(takes.map(({ even }) => even))];
    const expected = new Map(evenSounds.map((even) => [even, rightResultOf(even)]));
    return levelsDbfs.map((dbfs) => {
      const pairs = takes.map(({ sound, even }) => ({ from: expected.get(even)!, to: resultOf(sound, dbfs) }));
      return {
        cents: mean(pairs.map(({ from, to }) => drift(from, to)[0])),
        semitones: mean(pairs.map(({ from, to }) => drift(from, to)[1])),
        keptPct: mean(pairs.map(({ from, to }) => (100 * (to?.voicedSec ?? 0)) / from.voicedSec)),
      };
    });
  };
}
