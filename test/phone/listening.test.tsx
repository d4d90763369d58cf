import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform, StyleSheet } from 'react-native';
import { StatusGlyph } from '../../src/components/StatusGlyph';
import { noteName } from '../../src/pitch';
import { DAYLIGHT } from '../../src/theme';
import { settings } from '../support/sessions';
import { concat, tone } from '../support/signals';
import { sentences } from '../support/spokenSounds';
import { button, launch, layOutChart, openTab, pathData, play, tap, wait } from './support/app';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { system } from './support/fakeSystem';

const moveApp = async (state: 'active' | 'background') => {
  act(() => system.moveTo(state));
  await wait(500);
};

describe('the permission gate', () => {
  test('a refusal leaves Allow, and a permanent one turns it into Open Settings', async () => {
    system.permission = system.answer = 'askable';
    await launch();
    await tap('Allow');
    await wait(300);
    expect(screen.getByText(/not allowed yet/)).toBeOnTheScreen();
    system.answer = 'blocked';
    await tap('Allow');
    await wait(300);
    expect(button('Open Settings')).toBeOnTheScreen();
  });

  test('it lifts on returning from Settings, without opening the microphone', async () => {
    system.permission = 'blocked';
    await launch();
    await moveApp('background');
    system.permission = 'granted';
    await moveApp('active');
    expect(button('Start')).toBeOnTheScreen();
    expect(microphone.mostReaders).toBe(0);
  });

  test('Allow on Read shows the passage and waits for Start', async () => {
    system.permission = 'askable';
    await launch();
    await openTab('Read');
    await tap('Allow');
    await wait(500);
    expect(screen.getByText(/^Early in the morning/)).toBeOnTheScreen();
    expect(microphone.mostReaders).toBe(0);
  });

  test('it returns when Start finds the permission gone', async () => {
    await launch();
    system.permission = 'blocked';
    await tap('Start');
    expect(button('Open Settings')).toBeOnTheScreen();
  });
});

describe('Live', () => {
  test.each([
    [144.6, 'In range'],
    [200.4, 'In range'],
    [201, 'Above range by 1 Hz'],
    [137, 'Below range by 8 Hz'],
  ])('%d Hz against 145–200 reads "%s"', async (hz, status) => {
    await launch();
    await tap('Start');
    await play(tone(hz, 1));
    expect(screen.getByText(status)).toBeOnTheScreen();
  });

  test.each([
    ['leaving the tab', () => openTab('Guide').then(() => openTab('Live'))],
    ['leaving the app', () => moveApp('background').then(() => moveApp('active'))],
  ])('%s stops listening, and coming back does not restart it', async (_name, leaveAndReturn) => {
    await launch();
    await tap('Start');
    await leaveAndReturn();
    await wait(500);
    expect(microphone.readers).toBe(0);
    expect(button('Start')).toBeOnTheScreen();
  });

  test('switching tabs during a start leaves the microphone closed', async () => {
    await launch();
    fireEvent.press(button('Start'));
    await openTab('Read');
    await wait(500);
    expect(microphone.readers).toBe(0);
  });

  test('a start that delivers nothing names the cause, and Retry works', async () => {
    microphone.behaviour = 'empty chunks';
    await launch();
    await tap('Start');
    await wait(2000);
    expect(screen.getByText(/started but sent no sound/)).toBeOnTheScreen();
    microphone.behaviour = 'working';
    await tap('Retry');
    await play(tone(220, 1));
    expect(screen.getByText('220 Hz')).toBeOnTheScreen();
  });

  test('a tone on the edge of the range is drawn on the edge of the band', async () => {
    await launch();
    layOutChart(/^Pitch over/);
    await tap('Start');
    await play(tone(200, 1));
    const lastY = Number(pathData('trace-line').at(-1)!.split(' ').at(-1));
    expect(lastY).toBeCloseTo(screen.getByTestId('band').props.y, 0);
    expect(screen.getByTestId('trace-head').props.cy).toBeCloseTo(lastY, 0);
  });

  test('a pitch beyond the axis is marked at its edge, and not as a line', async () => {
    storage.put('settings', settings(85, 100));
    await launch();
    layOutChart(/^Pitch over/);
    await tap('Start');
    await play(tone(300, 1));
    expect(pathData('trace-line')).toEqual([]);
    expect(pathData('trace-edge')).not.toEqual([]);
  });

  test("the trace's median comes with enough voice, as a line and a figure, and stays after Stop", async () => {
    await launch();
    layOutChart(/^Pitch over/);
    await tap('Start');
    await play(tone(200, 0.6));
    expect([screen.queryByText(/^Median/), pathData('trace-median')]).toEqual([null, []]);
    await play(concat(tone(200, 1), tone(300, 0.7)));
    await tap('Stop');
    expect(screen.getByText('Median 200 Hz')).toBeOnTheScreen();
    expect(parseFloat(pathData('trace-median')[0].split(' ')[1])).toBeCloseTo(screen.getByTestId('band').props.y, 0);
    expect(screen.getByTestId('trace-median').props.strokeWidth).toBeLessThan(
      screen.getAllByTestId('trace-line')[0].props.strokeWidth / 2,
    );
    expect(storage.values.size).toBe(0);
    await tap('Start');
    expect(screen.queryByText(/^Median/)).toBeNull();
  });

  test('on speech, the note and the status are always those of the number on screen', async () => {
    await launch();
    await tap('Start');
    await play(tone(200, 0.4));
    microphone.queue(sentences(200, 2));
    const shown = new Set<number>();
    for (let step = 0; step < 24; step++) {
      await wait(80);
      const hz = Number(screen.getByText(/^\d+ Hz$/).children[0]);
      shown.add(hz);
      expect(screen.getByText(noteName(hz))).toBeOnTheScreen();
      expect(screen.getByText(hz > 200 ? `Above range by ${hz - 200} Hz` : 'In range')).toBeOnTheScreen();
    }
    expect(shown.size).toBeGreaterThan(3);
    expect(shown.size).toBeLessThan(9);
  });

  test('the status is quiet and has no glyph until a range is chosen', async () => {
    const looks = async () => {
      await tap('Start');
      await play(tone(100, 0.5));
      const status = screen.getByText('Below range by 45 Hz');
      const { color, fontSize } = StyleSheet.flatten(status.props.style);
      const glyphs = screen.UNSAFE_queryAllByType(StatusGlyph).length;
      await tap('Stop');
      return { color, fontSize, glyphs };
    };
    const usualWindow = Dimensions.get('window');
    // Jest's phone has large text, which leaves the glyph out.
    Dimensions.set({ window: { ...usualWindow, fontScale: 1 } });
    await launch();
    const before = await looks();
    await tap(/Set your own$/);
    await tap('Done');
    await wait(500);
    const after = await looks();
    act(() => Dimensions.set({ window: usualWindow }));
    expect([before, after]).toMatchObject([
      { color: DAYLIGHT.inkSoft, glyphs: 0 },
      { color: DAYLIGHT.ink, glyphs: 1 },
    ]);
    expect(before.fontSize).toBeLessThan(after.fontSize);
  });
});

describe.each(['Live', 'Read'])('on %s', (tab) => {
  const hint = () => screen.queryByText(/Is the microphone muted/);

  beforeEach(() => launch().then(() => openTab(tab)));

  test('a muted microphone brings a hint after 3 s, which goes with the first sound', async () => {
    microphone.behaviour = 'zeros';
    await tap('Start');
    await wait(2500);
    expect(hint()).toBeNull();
    await wait(1000);
    // There, zeros mean that another app has the microphone.
    if (Platform.OS === 'android') return expect(screen.getByText(/is busy or switched off/)).toBeOnTheScreen();
    expect(hint()).toBeOnTheScreen();
    microphone.behaviour = 'working';
    await wait(200);
    expect(hint()).toBeNull();
    expect(button('Stop')).toBeOnTheScreen();
  });

  test('a quiet room brings no hint', async () => {
    await tap('Start');
    await wait(4000);
    expect(hint()).toBeNull();
  });

  test("a fault's message is gone on coming back to the tab", async () => {
    microphone.behaviour = 'nothing';
    await tap('Start');
    await wait(2100);
    expect(screen.getByText(/sent no sound/)).toBeOnTheScreen();
    await openTab('Progress');
    await openTab(tab);
    expect(screen.queryByText(/sent no sound/)).toBeNull();
    expect(button('Start')).toBeOnTheScreen();
  });
});
