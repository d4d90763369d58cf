import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { voice } from '../support/signals';
import { button, launch, moveApp, openTab, play, quit, RANGE_CHIP, tap, wait } from './support/app';
import { microphone } from './support/fakeNativeStream';
import { system } from './support/fakeSystem';

async function expectPitch(): Promise<void> {
  await play(voice(142, 1));
  expect(screen.getByText(/^142\sHz$/)).toBeOnTheScreen();
}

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
    expect(button(RANGE_CHIP)).toBeEnabled();
  });
});

test('a check that hangs at launch leads to the gate, and not to an endless splash', async () => {
  system.checkMs = Infinity;
  await launch();
  await wait(5000);
  expect(button('Allow')).toBeOnTheScreen();
});

test('a check that hangs at Start gets a message that stays, and Retry works', async () => {
  await launch();
  system.checkMs = Infinity;
  await tap('Start');
  await wait(20_000);
  expect(screen.getByText(/^The microphone did not answer/)).toBeOnTheScreen();
  system.checkMs = 0;
  await tap('Retry');
  await expectPitch();
});

test('a yes after two minutes at the prompt starts listening', async () => {
  Object.assign(system, { permission: 'askable', promptMs: 120_000 });
  await launch();
  await tap('Allow');
  await wait(120_100);
  await expectPitch();
});

test('Allow works again after a request that hung', async () => {
  Object.assign(system, { permission: 'askable', promptMs: Infinity });
  await launch();
  await tap('Allow');
  await wait(5000);
  system.promptMs = 100;
  await tap('Allow');
  await wait(200);
  await expectPitch();
});

test('a wake lock is asked for at the tap on Allow, and let go after a refusal', async () => {
  Object.assign(system, { permission: 'askable', answer: 'askable', promptMs: 2000 });
  await launch();
  await tap('Allow');
  expect(system.wakeLocks.size).toBe(1);
  await wait(2100);
  expect(system.wakeLocks.size).toBe(0);
});

describe('Open Settings', () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  test('opens them for a real block', async () => {
    system.permission = 'blocked';
    await launch();
    await tap('Open Settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test('shows the prompt again after it was dismissed, also after a new launch', async () => {
      Object.assign(system, { permission: 'askable', answer: 'dismissed' });
      await launch();
      await tap('Allow');
      await wait(200);
      await quit();
      await launch();
      system.answer = 'granted';
      await tap('Open Settings');
      await wait(200);
      await expectPitch();
      expect(openSettings).not.toHaveBeenCalled();
    });
  }
});
