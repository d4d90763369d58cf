import { telephoneBand } from '../../support/acoustics';
import { deliveredAt, MICROPHONE_LEVELS_DBFS, SCENES } from '../../support/scenes';
import { concat, harmonicTone } from '../../support/signals';
import { sentences } from '../../support/spokenSounds';
import { drift, speechLike, summarize, trackAll } from './support';

const [LOW, HIGH] = [sentences(110, 16, 1), sentences(215, 16, 2)];
const SPEAKERS = [
  { speech: LOW, other: HIGH, alone: summarize(trackAll(LOW))! },
  { speech: HIGH, other: LOW, alone: summarize(trackAll(HIGH))! },
];

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

describe('the same voices give the same results at every level', () => {
  it.each(SCENES)('in the scene "$name"', ({ takes, limit }) => {
    const scenes = SPEAKERS.flatMap((voices) => takes.map((take) => ({ alone: voices.alone, sound: take(voices) })));
    for (const dbfs of MICROPHONE_LEVELS_DBFS) {
      const drifts = scenes.map(({ alone, sound }) => drift(alone, summarize(trackAll(deliveredAt(sound, dbfs)))));
      expect(mean(drifts.map(([cents]) => cents))).toBeLessThanOrEqual(limit[0]);
      expect(mean(drifts.map(([, semitones]) => semitones))).toBeLessThanOrEqual(limit[1]);
    }
  });
});

describe('telephone-band speech', () => {
  it.each([110, 200, 230])('keeps its spread around %d Hz, where a nasal leaves little but one harmonic', (hz) => {
    const nasal = harmonicTone((seconds) => hz * (1.05 - 0.1 * (seconds % 1)), 3, [1, 0.5, 0.06, 0.03, 0.02]);
    const speech = concat(speechLike(hz, 6), nasal);
    const [, semitones] = drift(summarize(trackAll(speech))!, summarize(trackAll(telephoneBand(speech))));
    expect(semitones).toBeLessThan(1);
  });
});
