import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { noteName } from '../../src/pitch';
import { DAYLIGHT } from '../../src/theme';
import { tone } from '../support/signals';
import { sentences } from '../support/spokenSounds';
import { button, launch, moveApp, openTab, play, tap, wait } from './support/app';
import { ancestorsOf, shapesIn } from './support/drawing';
import { microphone } from './support/fakeNativeStream';
import { setSystemTextSize } from './support/textSize';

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
    await tap('Stop');
    expect(screen.getByText('—')).toBeOnTheScreen();
  });

  test('the status is quiet and has no glyph until a range is chosen', async () => {
    const looks = async () => {
      await tap('Start');
      await play(tone(100, 0.5));
      const status = screen.getByText('Below range by 45 Hz');
      const { color, fontSize } = StyleSheet.flatten(status.props.style);
      const glyphs = shapesIn(ancestorsOf(status)[0], 'Circle').length;
      await tap('Stop');
      return { color, fontSize, glyphs };
    };
    // Large text leaves the glyph out.
    setSystemTextSize(1);
    await launch();
    const before = await looks();
    await tap(/Set your own$/);
    await tap('Done');
    await wait(500);
    const after = await looks();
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

  test.each([
    ['another tab', () => openTab('Progress').then(() => openTab(tab))],
    ['the background', () => moveApp('background').then(() => moveApp('active'))],
  ])("a fault's message is gone on coming back from %s", async (_name, leaveAndReturn) => {
    microphone.behaviour = 'nothing';
    await tap('Start');
    await wait(2100);
    expect(screen.getByText(/sent no sound/)).toBeOnTheScreen();
    await leaveAndReturn();
    expect(screen.queryByText(/sent no sound/)).toBeNull();
    expect(button('Start')).toBeOnTheScreen();
  });
});
