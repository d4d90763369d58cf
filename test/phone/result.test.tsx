import { fireEvent, screen, within } from '@testing-library/react-native';
import { keepFiguresWhole } from '../../src/content';
import { session, settings } from '../support/sessions';
import { tone } from '../support/signals';
import { sentences } from '../support/spokenSounds';
import { button, launch, layOutChart, openTab, play, quit, read, sessionRows, tap, wait } from './support/app';
import { pitchReader, shapesIn } from './support/drawing';
import { storage } from './support/fakeStorage';

const OFFER = /starting range\. Set your own$/i;
const offers = () => screen.queryAllByRole('button', { name: OFFER });
const figure = (name: string) => screen.getByRole('link', { name: new RegExp(`^${name}, `) });

async function openSession(): Promise<void> {
  await openTab('Progress');
  fireEvent.press(sessionRows()[0]);
  await wait(100);
}

test('a session gives its date, its median, three findings with their meanings, and then the details', async () => {
  storage.put('settings', settings(100, 150));
  storage.put('sessions', [
    session({ createdAt: new Date(2026, 2, 1, 15, 7).toISOString(), voicedSec: 4.4, durationSec: 4.45 }),
  ]);
  await launch();
  await openSession();
  const lines = screen.getAllByText(/./).map(({ children }) => children[0]);
  expect(lines.slice(lines.indexOf('1 Mar 2026, 15:07'), lines.indexOf('Range used') + 2)).toEqual([
    ...['1 Mar 2026, 15:07', 'Median pitch', ' Hz', 'F3'],
    ...['P10–P90', '140–216 Hz', '10th to 90th percentile: where your pitch mostly was'],
    ...['Intonation spread', '7.5 semitones', 'How far your pitch rose and fell'],
    ...['Time in range', '62%', keepFiguresWhole('How often your pitch was within 145–200 Hz')],
    ...['Voiced time', '4.4 s', 'Duration', '0:05', 'Range used', '145–200 Hz'],
  ]);
  expect(screen.getByText('170 Hz')).toBeOnTheScreen();

  layOutChart(/^A bar over/);
  const picture = screen.getByRole('img', { name: /^A bar over/ });
  const [band, bar, dot] = shapesIn(picture, 'Rect', 'Line', 'Circle');
  const hzAt = pitchReader(band, { lowHz: 145, highHz: 200 }, 'x');
  expect([bar.props.x1, dot.props.cx, bar.props.x2].map((x) => hzAt(x).toFixed(1))).toEqual([
    '140.2',
    '170.4',
    '215.7',
  ]);
});

test.each([145, 200])('a steady %i Hz on an edge of the range is inside it, on Live and on Result', async (hz) => {
  await launch();
  await tap('Start');
  await play(tone(hz, 0.5));
  expect(screen.getByText('In range')).toBeOnTheScreen();
  await read(tone(hz, 4));
  expect(figure('P10–P90')).toHaveAccessibleName(`P10–P90, ${hz}–${hz} Hz`);
  expect(figure('Time in range')).toHaveAccessibleName(/, (99|100)%$/);
});

test.each([
  [179.8, 180.3, ['180']],
  [179.4, 180.3, ['179', '180']],
])('the picture labels a bar from %d to %d Hz with %j', async (p10Hz, p90Hz, labels) => {
  storage.put('sessions', [session({ p10Hz, medianHz: 180, p90Hz })]);
  await launch();
  await openSession();
  layOutChart(/^A bar over/);
  const picture = within(screen.getByRole('img', { name: /^A bar over/ }));
  expect(picture.getAllByText(/^1(79|80)$/).map(({ children }) => children[0])).toEqual(labels);
});

describe('the first range', () => {
  test('is a starting range on Live, Result and Progress, until the user saves one', async () => {
    await launch();
    const expectStartingRange = (chart: RegExp) => {
      expect(screen.getByRole('img', { name: chart })).toHaveAccessibleName(/(Starting range|\. Range): 145 to 200 Hz/);
      expect(offers()).toHaveLength(1);
      expect(screen.getAllByText(/starting range/i)).toHaveLength(1);
      expect(screen.queryAllByText(/Your range/, { includeHiddenElements: true })).toEqual([]);
    };
    expectStartingRange(/^Pitch over/);
    await read(sentences(100, 6));
    expectStartingRange(/^A bar over/);
    await tap('Save');
    expectStartingRange(/^Chart of/);

    await tap(OFFER);
    await tap('Done');
    await quit();
    await launch();
    expect(button('Your range, 145–200 Hz')).toBeOnTheScreen();
    expect(offers()).toEqual([]);
  });

  test("gives way on an unsaved Result to the user's own, which is then saved with it", async () => {
    await launch();
    await read(sentences(100, 6));
    expect(figure('Time in range')).toHaveAccessibleName(/, \d%$/);
    await tap(OFFER);
    await tap('85–155 Hz');
    await tap('Done');
    await wait(1000);
    expect(figure('Range used')).toHaveAccessibleName(/85–155 Hz$/);
    expect(figure('Time in range')).toHaveAccessibleName(/, (9\d|100)%$/);
    await tap('Save');
    expect(storage.parsed('sessions')).toMatchObject([{ rangeLowHz: 85, rangeHighHz: 155 }]);
  });

  test.each([
    [145, 200, 1],
    [145, 205, 0],
  ])('%i–%i, stored by the first release, brings %i offer', async (lowHz, highHz, count) => {
    storage.put('settings', settings(lowHz, highHz));
    await launch();
    expect(offers()).toHaveLength(count);
  });
});
