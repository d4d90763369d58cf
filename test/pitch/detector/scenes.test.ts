import { telephoneBand } from '../../support/acoustics';
import { deliveredAt, MICROPHONE_LEVELS_DBFS, SCENES } from '../../support/scenes';
import { concat, harmonicTone, mix, silence, whiteNoise } from '../../support/signals';
import { sentences } from '../../support/spokenSounds';
import { drift, summarize, trackAll } from './support';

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

describe.each([185, 200])('telephone-band speech around %d Hz', (hz) => {
  const nasal = (seconds: number, thirdHarmonic: number) =>
    harmonicTone((time) => hz * (1.03 - 0.1 * (time % 1)), seconds, [1, 0.5, thirdHarmonic]);

  it('is read at its own pitch where little but the second harmonic is left', () => {
    const frames = trackAll(telephoneBand(mix(nasal(2, 0.05), whiteNoise(2, -55))));
    expect(frames.filter((frame) => frame.hz && frame.hz < 1.2 * hz).length / frames.length).toBeGreaterThan(0.95);
  });

  it('keeps its spread though some syllables leave nothing else', () => {
    const speech = concat(...[1, 2, 3, 4].flatMap((seed) => [sentences(hz, 2, seed), nasal(0.4, 0), silence(0.1)]));
    const [, semitones] = drift(summarize(trackAll(speech))!, summarize(trackAll(telephoneBand(speech))));
    expect(semitones).toBeLessThan(1);
  });
});
