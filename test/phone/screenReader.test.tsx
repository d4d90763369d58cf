import { screen } from '@testing-library/react-native';
import { moveFocusTo, SCREEN_CHANGE_MS } from '../../src/device/screenReader';
import { concat, tone, voice } from '../support/signals';
import { confirm, launch, openTab, play, RANGE_CHIP, read, startReading, tap, wait } from './support/app';
import { said, saidInFull } from './support/speech';

jest.mock('../../src/device/screenReader', () => ({
  ...jest.requireActual('../../src/device/screenReader'),
  moveFocusTo: jest.fn(),
}));

/** Under Jest, a text's ref is its component. */
const focused = () => jest.mocked(moveFocusTo).mock.calls.map(([heading]) => heading.props.children);
const settle = () => wait(SCREEN_CHANGE_MS);

beforeEach(async () => {
  await launch();
  await settle();
  jest.mocked(moveFocusTo).mockClear();
});

test('Live says the pitch when it is asked, and only then', async () => {
  await tap('Start');
  await tap('Say the current pitch');
  await play(tone(233, 2));
  await tap('Say the current pitch');
  expect(said()).toEqual(['Listening…', '233 Hz, A sharp 3. Above range by 33 Hz. Last phrase 233 Hz']);
});

test('once the voice has stopped, and after Stop, Live says the last phrase that is on screen', async () => {
  await tap('Start');
  await play(concat(tone(150, 2), tone(220, 0.5)));
  await wait(1500);
  await tap('Say the current pitch');
  await tap('Stop');
  await tap('Say the current pitch');
  expect(said()).toEqual(Array(2).fill('Last phrase 220 Hz, A3. Above range by 20 Hz'));
  expect(screen.getByTestId('last-phrase')).toHaveTextContent(/220/);
});

test('a new Result is announced once and in full, with its median and what cut it off, and so is its saving', async () => {
  await startReading();
  await play(voice(160, 3.5));
  await openTab('Live');
  await settle();
  await tap(/^Intonation spread/, 'link');
  await tap('Back');
  await settle();
  await tap('Save');
  expect(saidInFull()).toEqual([
    'Median pitch, 160 Hz, D sharp 3. This reading was cut off when you left the Read tab.',
    'Saved to Progress',
  ]);
  expect(said()).toEqual([]);
});

test('the Range sheet gives its title the focus once it has slid in', async () => {
  await tap(RANGE_CHIP);
  expect(focused()).toEqual([]);
  await settle();
  expect(focused()).toEqual(['Your range']);
});

test.each([
  ['Save', 'Progress', () => tap('Save')],
  ['Discard', 'Read', () => tap('Discard').then(() => confirm('Discard'))],
])(
  "Stop moves the focus to Result's title, %s to that of %s, and a tab leaves it alone",
  async (_way, title, leave) => {
    await read(voice(160, 3.5));
    await settle();
    await leave();
    await settle();
    await openTab('Live');
    await settle();
    expect(focused()).toEqual(['Result', title]);
  },
);
