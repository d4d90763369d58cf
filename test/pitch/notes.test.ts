import * as fc from 'fast-check';
import { noteName } from '../../src/pitch';

test.each([
  [60, 'B1'],
  [65.41, 'C2'],
  [127, 'B2'],
  [127.2, 'C3'],
  [142, 'C#3'],
  [143, 'D3'],
  [220, 'A3'],
  [261.63, 'C4'],
  [440, 'A4'],
  [500, 'B4'],
])('%d Hz is nearest to %s', (hz, name) => {
  expect(noteName(hz)).toBe(name);
});

test('anything within 49 cents of a note has its name, an octave up as well', () => {
  const fromC2 = 'C C# D D# E F F# G G# A A# B'.split(' ');
  const property = fc.property(fc.nat(11), fc.nat(2), fc.integer({ min: -49, max: 49 }), (step, octaves, cents) => {
    expect(noteName(65.4064 * 2 ** (octaves + step / 12 + cents / 1200))).toBe(`${fromC2[step]}${2 + octaves}`);
  });
  fc.assert(property, { seed: 1 });
});
