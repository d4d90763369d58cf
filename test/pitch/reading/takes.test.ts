import { concat, voice } from '../../support/signals';
import { sentences, wobbling } from '../../support/spokenSounds';
import { judgeTake, TAKE_KINDS } from '../../support/takes';

// A voice an octave over the late motor, near 226 Hz, reads an octave low until the motor is hidden.
const PITCHES_HZ = [100, 190, 88, 180];
const SPEECH = PITCHES_HZ.map((hz, index) => sentences(hz, 24, index + 1));
const SONG = concat(...[392, 440, 349, 392, 466].map((hz) => voice(wobbling(hz, 40), 1)));
const SPEAKERS = SPEECH.map((speech, i) => ({ speech, other: SPEECH[i ^ 1], song: SONG, isHigh: i % 2 === 1 }));
const LEVELS_DBFS = [-32, -40, -54, -46];

describe.each(TAKE_KINDS)('$name: no take is wrong', (kind) => {
  test.each(Object.entries(kind.scenes))('with %s', (_, stage) => {
    const verdicts = SPEAKERS.map((voices, index) => ({
      hz: PITCHES_HZ[index],
      ...judgeTake(kind, voices, stage(voices), LEVELS_DBFS[index]),
    }));
    expect(verdicts.filter(({ isWrong, isReplaced }) => isWrong || isReplaced)).toEqual([]);
  });
});
