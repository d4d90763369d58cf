import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { history, settings } from '../support/sessions';
import { concat, hiss, silence, tone, voice, whiteNoise } from '../support/signals';
import { octaveAlternation } from '../support/spokenSounds';
import {
  button,
  launch,
  layOutChart,
  openTab,
  pathData,
  play,
  quit,
  read,
  sessionRows,
  startReading,
  tap,
  wait,
} from './support/app';
import { microphone } from './support/fakeNativeStream';
import { storage } from './support/fakeStorage';
import { system } from './support/fakeSystem';

const countMarks = (testID: string) => pathData(testID).join().split('M').length - 1;

test('check 1: Allow on the gate starts listening, and the pitch appears', async () => {
  system.permission = 'askable';
  await launch();
  expect(screen.getByText('Pitch is analyzed on the phone; nothing is recorded')).toBeOnTheScreen();
  await tap('Allow');
  await wait(300);
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  await play(voice(142, 1));
  expect(screen.getByText('142 Hz')).toBeOnTheScreen();
  expect(storage.parsed('settings')).toEqual(settings(145, 200));
});

test('check 2: a permanent denial offers Open Settings, and Progress still opens', async () => {
  system.permission = 'blocked';
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await launch();
  await openTab('Read');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await openTab('Progress');
  expect(screen.getByText('No sessions yet. Do a reading on the Read tab.')).toBeOnTheScreen();
});

test('check 3: 220 Hz against 100–150 reads A3, above range by 70 Hz', async () => {
  storage.put('settings', settings(100, 150));
  await launch();
  await tap('Start');
  await play(tone(220, 1));
  for (const shown of ['220 Hz', 'A3', 'Above range by 70 Hz']) expect(screen.getByText(shown)).toBeOnTheScreen();
});

test('check 4: silence and a hiss show a dash and draw nothing', async () => {
  await launch();
  layOutChart(/^Pitch over the last 8 seconds/);
  await tap('Start');
  await play(concat(tone(180, 1), silence(0.3)));
  const drawn = pathData('trace-line');
  expect(drawn).not.toEqual([]);
  await play(concat(silence(1.7), hiss(1.5)));
  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByText('Listening…')).toBeOnTheScreen();
  expect(pathData('trace-line')).toEqual(drawn);
});

test('check 5: two seconds of speech give the message, no Result and nothing saved', async () => {
  await launch();
  await read(voice(160, 2));
  expect(screen.getByText('Not enough voiced speech (needs 3 s). Try again.')).toBeOnTheScreen();
  expect(button('Retry')).toBeEnabled();
  expect(screen.queryByText('Result')).toBeNull();
  expect(storage.values.size).toBe(0);
});

test('check 6: 150 and 300 Hz in turn give P10 150, P90 300 and a spread of 12.0', async () => {
  await launch();
  await read(octaveAlternation(10));
  expect(screen.getByText('150–300 Hz')).toBeOnTheScreen();
  expect(screen.getByText('12.0 semitones')).toBeOnTheScreen();
});

test('check 7: a reading stops itself at 3:00 and shows Result', async () => {
  // Chunks of 0.22 s, so that the last one runs past the limit. The voice in that part must not count.
  microphone.minBufferBytes = 7040;
  microphone.queue(concat(voice(160, 5), ...Array(175).fill(whiteNoise(1, -62)), voice(160, 1)));
  await launch();
  await startReading();
  await wait(179_600);
  expect(screen.getByText('2:59')).toBeOnTheScreen();
  await wait(1200);
  expect(screen.getByRole('link', { name: 'Duration, 3:00' })).toBeOnTheScreen();
  expect(screen.getByText('This reading stopped by itself at the 3:00 limit.')).toBeOnTheScreen();
  await tap('Save');
  expect(storage.parsed('sessions')[0]).toMatchObject({
    durationSec: 180,
    voicedSec: expect.closeTo(5, 1),
    endedBy: 'timeLimit',
  });
});

test('check 8: a saved result is listed with its numbers, and charted as one dot with a bar', async () => {
  await launch();
  await read(concat(voice(160, 3), voice(220, 1)));
  for (const name of ['Median pitch, 160 Hz, D#3', 'P10–P90, 160–220 Hz']) {
    expect(screen.getByRole('link', { name })).toBeOnTheScreen();
  }
  const percent = screen.getByText(/^7[4-7]%$/).props.children;
  await tap('Save');
  expect(screen.getByText('Saved to Progress')).toBeOnTheScreen();
  expect(sessionRows()).toHaveLength(1);
  expect(sessionRows()[0]).toHaveAccessibleName(
    new RegExp(`median 160 Hz. Mostly 160–220 Hz. Spread .+. ${percent} in range .145–200 Hz`),
  );
  layOutChart(/^Chart of 1 session /);
  expect([countMarks('trend-dots'), countMarks('trend-bars')]).toEqual([1, 1]);
});

test('check 9: deleting the middle of three sessions leaves two, also after reopening', async () => {
  storage.put('sessions', history(3));
  await launch();
  await openTab('Progress');
  layOutChart(/^Chart of 3 sessions/);
  fireEvent(sessionRows()[1], 'longPress');
  await tap('Delete');
  expect(sessionRows()).toHaveLength(2);
  expect(countMarks('trend-dots')).toBe(2);

  await quit();
  await launch();
  await openTab('Progress');
  expect(sessionRows()).toHaveLength(2);
  expect(storage.sessionIds()).toEqual(['s0', 's2']);
});

test('check 10: the 501st session pushes out the oldest', async () => {
  storage.put('sessions', history(500));
  await launch();
  await read(voice(160, 4));
  await tap('Save');
  expect(screen.getByText('500 sessions')).toBeOnTheScreen();
  expect(storage.sessionIds()).toHaveLength(500);
  expect(storage.sessionIds()[0]).toBe('s1');
});

test('check 11: the Range sheet stops at 50 and at a gap of 10, and takes a preset', async () => {
  storage.put('settings', settings(50, 150));
  await launch();
  await tap('Your range, 50–150 Hz');
  expect(button('Low edge, minus 5 Hz')).toBeDisabled();
  for (let presses = 0; presses < 19; presses++) await tap('Low edge, plus 5 Hz');
  expect(screen.getByTestId('range-lowHz')).toHaveTextContent('140 Hz');
  expect(button('Low edge, plus 5 Hz')).toBeDisabled();
  await tap('145–200 Hz');
  await tap('Done');
  expect(storage.parsed('settings')).toEqual({ ...settings(145, 200), rangeChosen: true });
});
