import { createJumpFilter } from '../../../src/pitch/detector/jumps';
import type { PitchFrame } from '../../../src/types';

function filtered(pitches: (number | null)[]): PitchFrame[] {
  const frames: PitchFrame[] = [];
  const filter = createJumpFilter((frame) => frames.push(frame));
  pitches.forEach((hz, index) => filter.add({ tMs: 10 * index, hz, voiced: hz !== null, clarity: 0.9 }));
  filter.flush();
  return frames;
}

describe('the jump filter', () => {
  it.each([
    ['an octave up', [150, 150, 300, 150, 150], 2],
    ['an octave down', [150, 150, 75, 150, 150], 2],
    ['just over 5 semitones', [150, 150, 201, 150, 150], 2],
    ['the start of a word', [null, 300, 150, 150], 1],
    ['the end of the stream', [150, 150, 300], 2],
  ])('drops a single frame that jumps at %s', (_, pitches, jump) => {
    const frames = filtered(pitches);
    expect(frames.map(({ hz }) => hz)).toEqual(pitches.map((hz, index) => (index === jump ? null : hz)));
    expect(frames[jump]).toEqual({ tMs: 10 * jump, hz: null, voiced: false, clarity: 0 });
  });

  it.each([
    ['a jump just under 5 semitones', [150, 150, 200, 150, 150]],
    ['a leap that lasts two frames', [150, 150, 300, 300, 150, 150]],
    ['a frame with no voiced neighbour', [null, 300, null]],
  ])('keeps %s', (_, pitches) => {
    expect(filtered(pitches).map(({ hz }) => hz)).toEqual(pitches);
  });
});
