import * as fc from 'fast-check';
import { createPitchTracker } from '../../../src/pitch';
import type { PitchFrame } from '../../../src/types';
import { concat, harmonicTone, hiss, mix, silence, voice, whiteNoise } from '../../support/signals';
import { between, speechLike, trackAll, worstCents } from './support';

const SEEDED = { seed: 3, numRuns: 25 };
const MIXED = mix(concat(silence(0.3), speechLike(140, 1), hiss(0.2)), harmonicTone(50, 1.5, [0.3, 1], -40));

function startTracker() {
  const frames: PitchFrame[] = [];
  return { frames, ...createPitchTracker((frame) => frames.push(frame)) };
}

function isWellFormed({ hz, voiced, clarity }: PitchFrame): boolean {
  return clarity >= 0 && clarity <= 1 && (hz === null ? !voiced : voiced && clarity >= 0.85 && hz >= 60 && hz <= 500);
}

describe('frames', () => {
  it('come every 10 ms, timed at the centre of their 40 ms window', () => {
    expect(trackAll(silence(0.089)).map(({ tMs }) => tMs)).toEqual([20, 30, 40, 50, 60]);
  });

  it('do not come before a whole window has', () => {
    expect(trackAll(voice(200, 0.039))).toEqual([]);
    expect(trackAll()).toEqual([]);
  });

  it('are fresh objects with four fields, and with cues when voiced', () => {
    const frames = trackAll(MIXED);
    expect(new Set(frames).size).toBe(frames.length);
    expect(new Set(frames.map((frame) => Object.keys(frame).join()))).toEqual(
      new Set(['tMs,hz,voiced,clarity', 'tMs,hz,voiced,clarity,cues']),
    );
  });

  it('are held back for 40 ms after their window ends', () => {
    const { frames, push, flush } = startTracker();
    push(voice(200, 0.5));
    expect(frames.at(-1)?.tMs).toBe(440);
    flush();
    expect(frames.at(-1)?.tMs).toBe(480);
  });

  it('are well formed for any samples at all', () => {
    const stretch = fc.tuple(fc.float32Array({ minLength: 1, maxLength: 60 }), fc.integer({ min: 1, max: 2000 }));
    fc.assert(
      fc.property(fc.array(stretch, { maxLength: 6 }), (stretches) => {
        const chunks = stretches.map(([cycle, length]) =>
          new Float32Array(length).map((_, i) => cycle[i % cycle.length]),
        );
        expect(trackAll(...chunks, MIXED.subarray(6000, 9000)).filter((frame) => !isWellFormed(frame))).toEqual([]);
      }),
      SEEDED,
    );
  });
});

describe('push', () => {
  it('gives identical frames for chunks of any size, empty ones included', () => {
    const whole = trackAll(MIXED);
    const cut = (sizes: number[]) => {
      const chunks: Float32Array[] = [];
      for (let at = 0; at < MIXED.length;) chunks.push(MIXED.subarray(at, (at += sizes[chunks.length % sizes.length])));
      return chunks;
    };
    const anySizes = fc.array(fc.nat(3000), { maxLength: 8 }).map((sizes) => [...sizes, 0, 1]);
    fc.assert(
      fc.property(anySizes, (sizes) => void expect(trackAll(...cut(sizes))).toEqual(whole)),
      { ...SEEDED, examples: [[[1]], [[159]], [[160]], [[640]]] },
    );
  });

  it('neither changes nor keeps the array that it is given', () => {
    const { frames, push, flush } = startTracker();
    for (let at = 0; at < MIXED.length; at += 250) {
      const chunk = MIXED.slice(at, at + 250);
      push(chunk);
      expect(Buffer.from(chunk.buffer).equals(Buffer.from(MIXED.slice(at, at + 250).buffer))).toBe(true);
      chunk.fill(1);
    }
    flush();
    expect(frames).toEqual(trackAll(MIXED));
  });

  it.each([NaN, Infinity, -Infinity, 3e38, 1e4])('recovers within 100 ms from a sample of %d', (bad) => {
    for (const at of [0, 4000, 4159]) {
      const samples = voice(180, 0.6);
      samples[at] = bad;
      const frames = trackAll(samples);
      expect(frames.every(isWellFormed)).toBe(true);
      expect(worstCents(between(frames, at / 16000 + 0.1), 180)).toBeLessThan(5);
    }
  });

  it('recovers from a stretch of huge samples', () => {
    const frames = trackAll(voice(180, 0.6).fill(3e38, 4002, 4100));
    expect(worstCents(between(frames, 0.36), 180)).toBeLessThan(5);
  });

  it('keeps two trackers apart', () => {
    const [first, second] = [startTracker(), startTracker()];
    for (let at = 0; at < MIXED.length; at += 640) {
      first.push(MIXED.subarray(at, at + 640));
      second.push(whiteNoise(0.04));
    }
    first.flush();
    expect(first.frames).toEqual(trackAll(MIXED));
  });
});

describe('flush', () => {
  it('repeats and skips nothing when called twice, or when more sound follows', () => {
    const { frames, push, flush } = startTracker();
    const samples = voice(200, 0.5);
    for (let at = 0; at < samples.length; at += 500) {
      push(samples.subarray(at, at + 500));
      flush();
      flush();
    }
    expect(frames.map(({ tMs }) => tMs)).toEqual(trackAll(samples).map(({ tMs }) => tMs));
    expect(worstCents(frames, 200)).toBeLessThan(5);
  });
});
