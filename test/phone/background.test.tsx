import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { FIRST_RANGE } from '../../src/pitch';
import { concat, silence, tone } from '../support/signals';
import { sentences } from '../support/spokenSounds';
import { button, launch, layOutChart, pathData, read, sessionRows, tap, wait } from './support/app';
import { pitchReader, shapesIn } from './support/drawing';
import { storage } from './support/fakeStorage';

const PICTURE = /^The reading’s pitch/;
const RING_HZ = 440;

const speech = sentences(200, 5);
const withRing = concat(speech, silence(0.5), tone(RING_HZ, 2), silence(0.3));

const picture = () => screen.getByRole('img', { name: PICTURE });
const figures = () =>
  screen
    .getAllByRole('link', { name: /^(Median|P10|Intonation|Time in|Voiced)/ })
    .map(({ props }) => props.accessibilityLabel);

/** The highest pitch that this line reaches, read against the band; 0 if it is empty. */
function topHzOf(testID: string): number {
  layOutChart(PICTURE);
  const hzAt = pitchReader(shapesIn(picture(), 'Rect')[0], FIRST_RANGE, 'y');
  return Math.round(Math.max(0, ...[...pathData(testID)[0].matchAll(/ ([\d.]+)/g)].map(([, y]) => hzAt(Number(y)))));
}

beforeEach(launch);

test('a ring is drawn faintly, one tap counts it and another goes back, and Save stores what is shown', async () => {
  await read(withRing);
  const without = figures();
  expect(picture()).toHaveAccessibleName(/Left out: 2\.\d s around 440 Hz, between 0:0\d and 0:\d\d\.$/);
  expect(topHzOf('left-out-line')).toBe(RING_HZ);
  expect(topHzOf('reading-line')).toBeLessThan(300);

  await tap(/^2\.\d s of sound is left out as background. Count it$/);
  expect(figures()[1]).toMatch(/–440 Hz$/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringContaining('to 440 Hz'));
  expect([topHzOf('left-out-line'), topHzOf('reading-line')]).toEqual([0, RING_HZ]);

  await tap(/Leave it out$/);
  expect(figures()).toEqual(without);

  await tap(/Count it$/);
  const counted = figures();
  await tap('Save');
  expect(storage.values.get('sessions')!.length).toBeLessThan(500);
  fireEvent.press(sessionRows()[0]);
  await wait(100);
  expect(figures()).toEqual(counted);
  expect(screen.queryByRole('img', { name: PICTURE })).toBeNull();
  expect(screen.queryByText(/background|Set your own/)).toBeNull();
});

test('the choice outlasts a change of range', async () => {
  await read(withRing);
  for (const name of [/Count it$/, /Set your own$/, '165–255 Hz', 'Done']) await tap(name);
  await wait(1000);
  expect(button(/Leave it out$/)).toBeOnTheScreen();
  await tap('Save');
  expect(storage.parsed('sessions')).toMatchObject([{ rangeLowHz: 165, p90Hz: RING_HZ }]);
});

test('a Result from a quiet room draws its phrases, says how its pitch went, and offers nothing', async () => {
  await read(concat(sentences(220, 1), sentences(190, 1), sentences(160, 1)));
  const thirdsHz = picture()
    .props['aria-label'].match(/\d+(?= Hz in)/g)
    .map(Number);
  expect(thirdsHz.map((hz: number) => Math.round((hz - 160) / 30))).toEqual([2, 1, 0]);
  layOutChart(PICTURE);
  expect(pathData('reading-phrases')[0].match(/M/g)).toHaveLength(3);
  expect(screen.queryByText(/background|Left out/, { includeHiddenElements: true })).toBeNull();
});
