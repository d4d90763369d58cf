import type { PitchFrame, SteadyTone, VoiceCues } from '../../types';
import { FRAMES_PER_SECOND } from '../audioFormat';
import { percentileOfSorted } from '../percentile';
import { createSpeaker, type Speaker, type VoiceSample } from './speaker';

/** Noise moves a tone's measured level and pitch by about this much. */
const SAME_LEVEL_DB = 3;
const SAME_PITCH_SHARE = 0.03;
/** A shout lies above these percentiles of a reading's levels, and a talker in the background below them. */
const MAIN_LEVEL_PERCENTILES = [60, 80];
/** The longest that a spoken syllable lasts. */
const SYLLABLE_FRAMES = FRAMES_PER_SECOND / 2;
const TELEPHONE_LOWEST_HZ = 300;

type VoicedFrame = PitchFrame & { hz: number };
type CuedFrame = VoicedFrame & { cues: VoiceCues };

const isVoiced = (frame: PitchFrame): frame is VoicedFrame => frame.voiced && frame.hz !== null;
const isCued = (frame: VoicedFrame): frame is CuedFrame => frame.cues !== undefined;

function isTone({ hz, cues }: CuedFrame, { cycleHz, levelDb }: SteadyTone): boolean {
  const harmonic = hz / cycleHz;
  const offPitch = Math.abs(harmonic / Math.round(harmonic) - 1);
  return offPitch < SAME_PITCH_SHARE && Math.abs(cues.levelDb - levelDb) < SAME_LEVEL_DB;
}

/** A tone is read as a pitch until it is known for background. */
function withoutTones(newestFirst: CuedFrame[]): CuedFrame[] {
  let laterTone: SteadyTone | null = null;
  return newestFirst.filter((frame) => {
    laterTone = frame.cues.overTone ?? laterTone;
    return frame.cues.overTone || !laterTone || !isTone(frame, laterTone);
  });
}

/** What comes before is background, or the start of a first word that only a loud microphone would have caught. */
function sinceVoiceBegan(newestFirst: CuedFrame[]): CuedFrame[] {
  let end = newestFirst.length;
  while (newestFirst[end - 1].cues.motion === 'still') end--;
  return newestFirst.slice(0, end);
}

function splitIntoRuns(frames: CuedFrame[]): CuedFrame[][] {
  const runs: CuedFrame[][] = [];
  frames.forEach((frame, index) => {
    if (frame.cues.runId === frames[index - 1]?.cues.runId) runs[runs.length - 1].push(frame);
    else runs.push([frame]);
  });
  return runs;
}

function mainVoiceOf(frames: CuedFrame[]): VoiceSample[] {
  const spoken = frames.filter(({ cues }) => cues.motion === 'moving');
  const levels = new Float64Array(spoken.map(({ cues }) => cues.levelDb)).sort();
  const [lowDb, highDb] = MAIN_LEVEL_PERCENTILES.map((percent) => percentileOfSorted(levels, percent));
  return spoken
    .filter(({ cues }) => cues.levelDb >= lowDb && cues.levelDb <= highDb)
    .map(({ hz, cues }) => ({ hz, levelDb: cues.levelDb }));
}

const couldSay = (speaker: Speaker, run: CuedFrame[]): boolean =>
  run.some(({ hz, cues }) => speaker.couldSay(hz, cues.levelDb));

/** A drawn-out vowel passes for a held note at first, but soon ends. */
const isHeldNote = (run: CuedFrame[]): boolean => run[0].cues.motion === 'held' && run.length > SYLLABLE_FRAMES;

/** Through a telephone or a headset, a nasal can leave nothing but its second harmonic. */
const isSecondHarmonic = (speaker: Speaker, run: CuedFrame[]): boolean =>
  speaker.isSure() &&
  run.length < SYLLABLE_FRAMES &&
  run.every(({ hz }) => hz > TELEPHONE_LOWEST_HZ && !speaker.isUsualPitch(hz)) &&
  run.some(({ hz }) => speaker.isUsualPitch(hz / 2));

/** Starts from the reading's main voice, whoever had the last word, and follows it back to the start. */
function withoutOtherVoices(newestFirst: CuedFrame[]): CuedFrame[] {
  const mainVoice = mainVoiceOf(newestFirst);
  const [overall, nearby] = [createSpeaker(mainVoice), createSpeaker(mainVoice)];
  const kept: CuedFrame[][] = [];
  // Too faint, but at the speaker's pitch. They are theirs if soft speech lies beyond: the speaker moved closer here.
  const inDoubt: CuedFrame[][] = [];
  for (const run of splitIntoRuns(overall.isSure() ? sinceVoiceBegan(newestFirst) : newestFirst)) {
    if (isSecondHarmonic(overall, run)) continue;
    const isTheirs = isHeldNote(run) || couldSay(nearby, run) || couldSay(overall, run);
    if (run.some(({ cues }) => nearby.isLoud(cues.levelDb))) inDoubt.length = 0;
    if (isTheirs) kept.push(run, ...inDoubt.splice(0));
    else if (run.some(({ hz }) => nearby.isUsualPitch(hz))) inDoubt.push(run);
    for (const { hz, cues } of run) {
      if (cues.motion !== 'still' && (isTheirs || nearby.isUsualPitch(hz))) nearby.follow(hz, cues.levelDb, true);
    }
  }
  return kept.flat();
}

/**
 * The voiced frames of a finished reading, in no set order, less those that turned out to be background. Live, the
 * detector cannot know that a louder voice is about to start; going backward, it does. Frames without cues all stay.
 */
export function withoutBackground(frames: readonly PitchFrame[]): VoicedFrame[] {
  const voiced = frames.filter(isVoiced);
  return voiced.every(isCued) ? withoutOtherVoices(withoutTones(voiced.reverse())) : voiced;
}
