import { filtered } from '../../support/acoustics';
import {
  atLevel,
  concat,
  harmonicTone,
  hiss,
  mix,
  resonate,
  seededRandom,
  silence,
  tone,
  voice,
  whiteNoise,
} from '../../support/signals';
import { between, sawtoothGains, spaced, trackAll, voicedShare, worstCents } from './support';

function rumble(belowHz: number, filterCount: number): Float32Array {
  let samples = whiteNoise(10, -26, belowHz + filterCount);
  for (let i = 0; i < filterCount; i++) samples = filtered(samples, 'lowPass', belowHz);
  return atLevel(samples, -24);
}

/** Pulses of uneven spacing and strength, each of which sets the first formant ringing. */
function vocalFry(pulseHz: number, formantHz: number): Float32Array {
  const random = seededRandom(pulseHz + formantHz);
  const pulses = silence(2);
  for (let at = 0; at < pulses.length; at += Math.round((16000 / pulseHz) * (0.75 + 0.5 * random()))) {
    pulses[at] = 0.5 + random();
  }
  return mix(atLevel(resonate(resonate(pulses, formantHz, 70), 1500, 150), -24), whiteNoise(2, -65));
}

describe('a pitch outside 60–500 Hz is unvoiced, never a fraction or a multiple of itself', () => {
  const highHz = [650, 1000, 2000, 4000, ...spaced(510, 7900, 40)];

  it.each<[string, number[], (hz: number) => Float32Array]>([
    ['a high sine', highHz, (hz) => tone(hz, 0.3)],
    ['a loud high sine', highHz, (hz) => tone(hz, 0.3, -6)],
    ['a high voice', spaced(510, 2500, 20), (hz) => voice(hz, 0.3)],
    ['a breathy whistle', spaced(520, 4000, 30), (hz) => mix(tone(hz, 0.3), whiteNoise(0.3, -46))],
    ['a low sine', spaced(20, 59, 12), (hz) => tone(hz, 0.5)],
    ['a low buzz', spaced(20, 59, 12), (hz) => harmonicTone(hz, 0.5, sawtoothGains(60))],
    ['a low tone with a dominant second harmonic', spaced(40, 59, 8), (hz) => harmonicTone(hz, 0.5, [0.5, 1, 0.4])],
  ])('as %s', (_, pitchesHz, sound) => {
    expect(pitchesHz.filter((hz) => voicedShare(trackAll(sound(hz))) > 0)).toEqual([]);
  });
});

describe('sound without a pitch', () => {
  it.each([0, 0.001, -0.3, 1])('is never voiced when silence steps to a constant %d', (level) => {
    const frames = trackAll(silence(0.2), silence(1).fill(level));
    expect(frames).toEqual(frames.map(({ tMs }) => ({ tMs, hz: null, voiced: false, clarity: 0 })));
  });

  it.each([-40, -26, -6])('is never voiced as white noise or hiss at %d dBFS', (dbfs) => {
    expect(voicedShare(trackAll(whiteNoise(3, dbfs), hiss(3, dbfs)))).toBe(0);
  });

  it.each([60, 100, 160, 300])('is at most 1%% voiced as rumble below %d Hz', (belowHz) => {
    expect(voicedShare(trackAll(rumble(belowHz, 1)))).toBeLessThanOrEqual(0.01);
    expect(voicedShare(trackAll(rumble(belowHz, 2)))).toBeLessThanOrEqual(0.01);
  });
});

describe('vocal fry', () => {
  it.each([35, 45, 60, 90])('at about %d pulses a second is low or unvoiced, never its formant', (pulseHz) => {
    const frames = [320, 450, 650].flatMap((formantHz) => trackAll(vocalFry(pulseHz, formantHz), silence(0.1)));
    expect(frames.filter(({ hz }) => hz !== null && hz > 140)).toEqual([]);
  });
});

describe('the −45 dBFS floor, until a voice is heard,', () => {
  it.each([70, 150, 200, 220, 240, 300, 480])('passes a %d Hz tone 2 dB above it, and cuts one 2 dB below', (hz) => {
    expect(worstCents(between(trackAll(tone(hz, 2, -43)), 0.1), hz)).toBeLessThan(10);
    expect(voicedShare(trackAll(tone(hz, 2, -47)))).toBe(0);
  });

  it('does not count a DC offset as sound', () => {
    expect(voicedShare(trackAll(tone(220, 1, -50).map((sample) => sample + 0.2)))).toBe(0);
  });

  it('leaves a gap exactly where a voice pauses and hisses', () => {
    const frames = trackAll(concat(voice(140, 0.5), silence(0.5), hiss(0.5), voice(140, 0.5)));

    expect(voicedShare(between(frames, 0, 0.48))).toBe(1);
    expect(voicedShare(between(frames, 0.52, 1.48))).toBe(0);
    expect(voicedShare(between(frames, 1.52))).toBe(1);
  });
});
