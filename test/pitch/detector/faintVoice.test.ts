import { isCutByFloor, isFaintVoice } from '../../../src/pitch/detector';
import { harmonicTone, hiss, silence, tone, whiteNoise } from '../../support/signals';
import { speechLike, trackAll } from './support';

function seemsFaint(samples: Float32Array): boolean {
  const frames = trackAll(samples);
  return isFaintVoice(frames.filter(isCutByFloor).length, frames.filter(({ voiced }) => voiced).length);
}

describe('a frame is cut by the floor', () => {
  it('when it would be voiced if it were louder, and only then', () => {
    expect(trackAll(tone(220, 0.5, -50)).every(isCutByFloor)).toBe(true);
    for (const other of [tone(220, 0.5, -40), tone(650, 0.5, -50), tone(650, 0.5), whiteNoise(0.5, -50)]) {
      expect(trackAll(other).some(isCutByFloor)).toBe(false);
    }
  });
});

describe('a voice is faint', () => {
  it.each([-42, -48, -55])('at %d dBFS', (dbfs) => {
    expect([110, 220].map((hz) => seemsFaint(speechLike(hz, 8, dbfs)))).toEqual([true, true]);
  });

  it.each([-26, -34])('not at %d dBFS', (dbfs) => {
    expect([110, 220].map((hz) => seemsFaint(speechLike(hz, 8, dbfs)))).toEqual([false, false]);
  });

  it.each([-36, -46, -56])('not when there is only noise or hum at %d dBFS', (dbfs) => {
    const backgrounds = [whiteNoise(8, dbfs), hiss(8, dbfs), harmonicTone(59.8, 8, [0.3, 1, 0, 0.4], dbfs)];
    expect(backgrounds.map(seemsFaint)).toEqual([false, false, false]);
  });

  it('not in silence, nor on less than half a second of evidence', () => {
    expect(seemsFaint(silence(2))).toBe(false);
    expect([isFaintVoice(49, 0), isFaintVoice(50, 0)]).toEqual([false, true]);
  });
});
