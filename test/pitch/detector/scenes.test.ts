import { telephoneBand } from '../../support/acoustics';
import { MICROPHONE_LEVELS_DBFS } from '../../support/levels';
import { LIVE_SCENES } from '../../support/liveScenes';
import { stageScene } from '../../support/sceneDrift';
import { SCENES } from '../../support/scenes';
import { harmonicTone, mix, whiteNoise } from '../../support/signals';
import { sentences } from '../../support/spokenSounds';
import { trackAll } from './support';

const SPEECH = [110, 215, 130, 240].map((hz, index) => sentences(hz, 16, index + 1));
const SPEAKERS = SPEECH.map((speech, index) => ({ speech, other: SPEECH[index ^ 1], isHigh: index % 2 === 1 }));
const LOUDEST_AND_FAINTEST = [MICROPHONE_LEVELS_DBFS[0], MICROPHONE_LEVELS_DBFS.at(-1)!];

describe('the same voices give the same results on a loud and on a quiet microphone', () => {
  it.each(SCENES)('in the scene "$name"', (scene) => {
    for (const { cents, semitones, keptPct } of stageScene(scene, SPEAKERS)(trackAll, LOUDEST_AND_FAINTEST)) {
      expect(cents).toBeLessThanOrEqual(scene.limit[0]);
      expect(semitones).toBeLessThanOrEqual(scene.limit[1]);
      expect(keptPct).toBeGreaterThanOrEqual(scene.isOwnVoice ? 95 : 70);
    }
  });
});

describe('Live draws what it hears', () => {
  it.each(LIVE_SCENES)('$name', (scene) => {
    for (const figure of SPEAKERS.map(scene.measure)) {
      if ('least' in scene) expect(figure).toBeGreaterThanOrEqual(scene.least);
      else expect(figure).toBeLessThanOrEqual(scene.most);
    }
  });
});

it.each([185, 200])('a telephone that leaves little but the second harmonic of %d Hz gives that pitch', (hz) => {
  const nasal = harmonicTone((time) => hz * (1.03 - 0.1 * (time % 1)), 2, [1, 0.5, 0.05]);
  const frames = trackAll(telephoneBand(mix(nasal, whiteNoise(2, -55))));
  expect(frames.filter((frame) => frame.hz && frame.hz < 1.2 * hz).length / frames.length).toBeGreaterThan(0.95);
});
