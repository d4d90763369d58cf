import { screen } from '@testing-library/react-native';
import { FIRST_RANGE } from '../../src/pitch';
import { settings } from '../support/sessions';
import { concat, silence, tone } from '../support/signals';
import { choosePreset, launch, layOutChart, pathData, play, tap, textOf, wait } from './support/app';
import { axisLabels, isGreen, pitchReader, shapesIn, shownX, showsStroke } from './support/drawing';
import { storage } from './support/fakeStorage';

const plot = () => screen.getByTestId('plot');
const band = () => screen.getByTestId('band');

async function listen(): Promise<void> {
  await launch();
  layOutChart(/^Pitch over/);
  await tap('Start');
}

/** How long ago each point of the line was heard, if the plot's width is eight seconds. Oldest first. */
function agesSec(): number[] {
  const { width } = plot().props.style;
  return screen
    .queryAllByTestId('trace-line')
    .filter(showsStroke)
    .flatMap((line) => [...line.props.d.matchAll(/[ML]([\d.]+)/g)].map(([, x]) => shownX(line, Number(x))))
    .map((x) => 8 * (1 - x / width));
}

test('the line comes in at the right edge and crosses the plot in eight seconds, in silence too', async () => {
  const expectAges = (oldest: number, newest: number) =>
    expect([agesSec()[0], agesSec().at(-1)]).toEqual([expect.closeTo(oldest, 0.2), expect.closeTo(newest, 0.2)]);
  await listen();
  await play(tone(180, 1));
  expectAges(1, 0);
  await play(concat(silence(1), tone(180, 1)));
  expectAges(3, 0);
  expect(agesSec().filter((age) => age > 1.2 && age < 1.9)).toEqual([]);
  await wait(5000);
  expectAges(8, 5);
});

test('the range is a green band behind the line, on a labelled axis that reaches an octave past it', async () => {
  await listen();
  await choosePreset('165–255');
  await play(tone(180, 0.5));
  const { width, height } = plot().props.style;
  const hzAt = pitchReader(band(), { lowHz: 165, highHz: 255 }, 'y');
  expect([hzAt(height), hzAt(0)]).toEqual([expect.closeTo(82.5), expect.closeTo(500)]);
  for (const { hz, y } of axisLabels(plot())) expect(hzAt(y)).toBeCloseTo(hz);

  expect(isGreen(band())).toBe(true);
  expect(band().props).toMatchObject({ x: 0, width });
  const painted = shapesIn(plot(), 'Rect', 'Path').map(({ props }) => props.testID);
  expect(painted.indexOf('band')).toBeLessThan(painted.indexOf('trace-line'));
});

test('a tone on the edge of the range is drawn on the edge of the band', async () => {
  await listen();
  await play(tone(200, 1));
  const lastY = Number(pathData('trace-line').at(-1)!.split(' ').at(-1));
  expect(lastY).toBeCloseTo(screen.getByTestId('band').props.y, 0);
  expect(screen.getByTestId('trace-head').props.cy).toBeCloseTo(lastY, 0);
});

test('a pitch beyond the axis is marked at its edge, and not as a line', async () => {
  storage.put('settings', settings(85, 100));
  await listen();
  await play(tone(300, 1));
  expect(pathData('trace-line')).toEqual([]);
  expect(pathData('trace-edge')).not.toEqual([]);
});

test('each phrase gets a bar at its median, and the last one a figure, which stays after Stop', async () => {
  const figure = () => textOf(screen.getByTestId('last-phrase')).match(/\d+/)?.[0];
  await listen();
  await play(concat(tone(196, 0.4), silence(0.7)));
  expect(figure()).toBe('196');
  await play(tone(160, 0.5));
  expect(figure()).toBe('196');
  await tap('Stop');
  expect(figure()).toBe('160');

  const hzAt = pitchReader(band(), FIRST_RANGE, 'y');
  const barsHz = pathData('phrase-bars').map((path) => hzAt(parseFloat(path.split(' ')[1])));
  expect(barsHz).toEqual([expect.closeTo(196, 0), expect.closeTo(160, 0)]);
  expect(storage.values.size).toBe(0);
  await tap('Start');
  expect([figure(), pathData('phrase-bars')]).toEqual([undefined, []]);
});
