import { percentileOfSorted } from '../../../src/pitch/percentile';
import { concat, tone, voice } from '../../support/signals';
import { between, speechLike, summarize, trackAll, voicedShare, worstCents } from './support';

describe.each([
  ['sines', tone],
  ['voices', voice],
])('%s alternating between 150 and 300 Hz', (_, sound) => {
  it.each([0.2, 0.5, 1, 5])('are both read, in equal shares, when they change every %d s', (turnSec) => {
    const frames = trackAll(sound((seconds) => (seconds % (2 * turnSec) < turnSec ? 150 : 300), 10));
    const shareNear = (pitchHz: number) => frames.filter((frame) => worstCents([frame], pitchHz) < 50).length / 1000;

    expect(shareNear(150)).toBeCloseTo(0.5, 1);
    expect(shareNear(300)).toBeCloseTo(0.5, 1);
    expect(Math.abs(shareNear(150) - shareNear(300))).toBeLessThan(0.04);
    expect(summarize(frames)).toMatchObject({
      p10Hz: expect.closeTo(150, 0),
      p90Hz: expect.closeTo(300, 0),
      spreadSemitones: 12,
    });
  });
});

describe('a second speaker', () => {
  it.each([
    [85, 250],
    [110, 220],
    [260, 90],
  ])('is read the same after one at %d Hz as alone at %d Hz', (firstHz, secondHz) => {
    const second = speechLike(secondHz, 2);
    const after = between(trackAll(speechLike(firstHz, 3), second), 3.02);
    const alone = trackAll(second);

    // What came before decides how much noise is allowed for, so a syllable's faint end may gain or lose a frame.
    const differing = after.filter(
      (frame, i) => (frame.voiced || alone[i].voiced) && worstCents([frame], alone[i].hz ?? 1) > 50,
    );
    expect(differing.length / after.length).toBeLessThan(0.05);
    expect(differing.filter(({ tMs, hz }) => hz && alone[(tMs - 3020) / 10].hz)).toEqual([]);
    expect(voicedShare(after)).toBeGreaterThan(0.6);
    const pitches = after.flatMap(({ hz }) => hz ?? []).sort((a, b) => a - b);
    expect(percentileOfSorted(pitches, 0)).toBeGreaterThan(secondHz / 1.2);
    expect(percentileOfSorted(pitches, 100)).toBeLessThan(secondHz * 1.2);
  });
});

describe('a step in pitch', () => {
  it.each([-12, -7, -3, 2, 5, 12])('of %d semitones is followed within 30 ms', (semitones) => {
    const toHz = 160 * 2 ** (semitones / 12);
    const frames = trackAll(concat(voice(160, 0.3), voice(toHz, 0.3)));

    expect(worstCents(between(frames, 0, 0.27), 160)).toBeLessThan(5);
    expect(worstCents(between(frames, 0.33), toHz)).toBeLessThan(5);
  });
});
