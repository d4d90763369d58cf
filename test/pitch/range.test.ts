import * as fc from 'fast-check';
import { FIRST_RANGE, rangeStatus, stepRange } from '../../src/pitch';

test.each([
  [100, 'inside', 0],
  [150, 'inside', 0],
  [220, 'above', 70],
  [92, 'below', 8],
])('%d Hz is %s 100–150, by %d', (hz, side, byHz) => {
  expect(rangeStatus(hz, { lowHz: 100, highHz: 150 })).toEqual({ side, byHz });
});

test.each([
  [50, 150, 'lowHz', -1],
  [140, 150, 'lowHz', 1],
  [140, 150, 'highHz', -1],
  [140, 500, 'highHz', 1],
] as const)('%d–%d cannot step its %s by %d', (lowHz, highHz, edge, direction) => {
  expect(stepRange({ lowHz, highHz }, edge, direction)).toBeNull();
});

test.each([
  [55, 150, 'lowHz', -1, 50],
  [135, 150, 'lowHz', 1, 140],
  [140, 155, 'highHz', -1, 150],
  [140, 495, 'highHz', 1, 500],
] as const)('%d–%d can step its %s by %d, to the limit of %d', (lowHz, highHz, edge, direction, limitHz) => {
  expect(stepRange({ lowHz, highHz }, edge, direction)).toEqual({ lowHz, highHz, [edge]: limitHz });
});

test('no run of steps leaves 50–500, the 5 Hz grid or a gap of 10', () => {
  const run = fc.tuple(fc.constantFrom('lowHz', 'highHz'), fc.constantFrom(1, -1), fc.nat(80));
  const property = fc.property(fc.array(run), (runs) => {
    let range = FIRST_RANGE;
    for (const [edge, direction, presses] of runs) {
      for (let press = 0; press < presses; press++) range = stepRange(range, edge, direction) ?? range;
      const { lowHz, highHz } = range;
      expect([lowHz >= 50, highHz <= 500, highHz - lowHz >= 10, lowHz % 5, highHz % 5]).toEqual([
        true,
        true,
        true,
        0,
        0,
      ]);
    }
  });
  fc.assert(property, { seed: 1 });
});
