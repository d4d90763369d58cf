/* eslint-disable @typescript-eslint/no-require-imports -- each test loads the adapter afresh, as at launch */
import { NativeModules, Platform } from 'react-native';
import type { MicrophoneFault, PitchFrame } from '../../src/types';
import { tone } from '../support/signals';
import { microphone } from './support/fakeNativeStream';
import { system } from './support/fakeSystem';

const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const isAndroid = Platform.OS === 'android';
const reactNative = require('react-native');
let createPitchSource: typeof import('../../src/microphone').createPitchSource;

beforeEach(() => {
  jest.doMock('react-native', () => reactNative);
  jest.isolateModules(() => ({ createPitchSource } = require('../../src/microphone')));
});

let stopAll: (() => void)[] = [];
afterEach(async () => {
  stopAll.forEach((stop) => stop());
  stopAll = [];
  await wait(1000);
  expect(microphone.readers).toBe(0);
  expect(system.wakeLocks.size).toBe(0);
});

function listen() {
  const source = createPitchSource();
  const heard = {
    frames: [] as PitchFrame[],
    ends: [] as (MicrophoneFault | null)[],
    elapsedMs: 0,
    heardSound: false,
    leftApp: false,
    stop: source.stop,
  };
  source.onFrame((frame) => heard.frames.push(frame));
  source.onChunk((elapsedMs, heardSound) => Object.assign(heard, { elapsedMs, heardSound }));
  source.onEnd((fault, leftApp) => {
    heard.ends.push(fault);
    heard.leftApp = leftApp;
  });
  source.start();
  stopAll.push(source.stop);
  return heard;
}

test('it asks for 16 kHz mono 16-bit sound in 40 ms chunks', async () => {
  listen();
  await wait(10);
  expect(microphone.inits).toEqual([
    { sampleRate: 16000, channels: 1, bitsPerSample: 16, bufferSize: 1280, wavFile: '' },
  ]);
});

test.each([0, 1920, 4096])('ordinary speech level reads in full when the least buffer is %i bytes', async (bytes) => {
  microphone.minBufferBytes = bytes;
  // Under the floor, but for the starting gain.
  microphone.sensitivityDb = 0;
  microphone.queue(tone(220, 3, -50));
  const heard = listen();
  await wait(2000);
  expect(heard.frames.length).toBeGreaterThan(150);
  for (const { hz } of heard.frames.slice(10)) expect(hz).toBeCloseTo(220, 0);
});

test.each([
  [-58, true],
  [-62, false],
])('with the starting gain of 15 dB, a steady tone that arrives at %i dBFS is voiced: %s', async (dbfs, voiced) => {
  microphone.sensitivityDb = 0;
  microphone.queue(tone(220, 2, dbfs));
  const heard = listen();
  await wait(1000);
  expect(heard.frames.at(-1)!.voiced).toBe(voiced);
});

test('stopping hands over a frame for every whole window that was heard', async () => {
  const heard = listen();
  await wait(1000);
  heard.stop();
  expect(heard.frames.at(-1)!.tMs).toBe(heard.elapsedMs - 20);
  const count = heard.frames.length;
  await wait(1000);
  expect(heard.frames).toHaveLength(count);
  expect(heard).toMatchObject({ ends: [null], leftApp: false });
});

test('without permission it reports that, and never touches the recorder', async () => {
  system.permission = 'askable';
  const heard = listen();
  await wait(10);
  expect(heard.ends).toEqual(['denied']);
  expect(microphone.inits).toEqual([]);
});

test('a build without the native module says so', async () => {
  delete NativeModules.RNLiveAudioStream;
  const heard = listen();
  await wait(10);
  expect(heard.ends).toEqual(['notBuiltIn']);
});

test.each([0, 5, 30, 60, 290, 400])('restarts %i ms apart leave one stream, which works', async (gapMs) => {
  for (let round = 0; round < 6; round++) {
    const brief = listen();
    await wait(gapMs);
    brief.stop();
    await wait(gapMs);
  }
  const heard = listen();
  await wait(4000);
  expect(heard.ends).toEqual([]);
  expect(heard.elapsedMs).toBeGreaterThan(3500);
  expect(microphone.mostReaders).toBe(1);
});

test('a second source ends the first', async () => {
  const first = listen();
  await wait(500);
  const second = listen();
  await wait(1000);
  expect([first.ends, second.ends]).toEqual([[null], []]);
  expect(second.frames).not.toEqual([]);
  expect(microphone.mostReaders).toBe(1);
});

test('a recorder that the system refuses is a fault, and the next start works', async () => {
  microphone.refuses = true;
  const refused = listen();
  await wait(2100);
  microphone.refuses = false;
  const next = listen();
  await wait(3000);
  expect([refused.ends, next.ends]).toEqual([['silent'], []]);
});

describe('a permission check that answers late', () => {
  test('is waited for up to five seconds', async () => {
    system.checkMs = 4500;
    const heard = listen();
    await wait(8000);
    expect(heard.ends).toEqual([]);
    expect(heard.elapsedMs).toBeGreaterThan(3000);
  });

  test.each([
    ['it was given up on', 8000, 5100, 'unanswered'],
    ['Stop', 4000, 500, null],
  ])('after %s neither holds up the next start nor disturbs it', async (_, checkMs, waitedMs, ending) => {
    system.checkMs = checkMs;
    const late = listen();
    await wait(waitedMs);
    late.stop();
    system.checkMs = 0;
    const next = listen();
    await wait(10_000);
    expect([late.ends, next.ends]).toEqual([[ending], []]);
    expect(next.elapsedMs).toBeGreaterThan(9500);
    expect(microphone.inits).toHaveLength(1);
  });
});

test('a stop that is never answered holds up the next start by a second at most', async () => {
  microphone.hangsOnStop = true;
  listen();
  await wait(500);
  const next = listen();
  await wait(1400);
  expect(next.elapsedMs).toBeGreaterThan(0);
});

test.each(['nothing', 'empty chunks'] as const)('a start that delivers %s fails after 2 s', async (behaviour) => {
  microphone.behaviour = behaviour;
  const heard = listen();
  await wait(1900);
  expect(heard.ends).toEqual([]);
  await wait(200);
  expect(heard.ends).toEqual(['silent']);
});

test('chunks that stop coming are an interruption', async () => {
  const heard = listen();
  await wait(1000);
  microphone.behaviour = 'nothing';
  await wait(2100);
  expect(heard.ends).toEqual(['interrupted']);
});

test('exact zeros mean a busy or a taken microphone, on Android only', async () => {
  const taken = listen();
  await wait(1000);
  microphone.behaviour = 'zeros';
  await wait(3200);
  expect(taken.ends).toEqual(isAndroid ? ['interrupted'] : []);

  const busy = listen();
  await wait(3600);
  expect(busy.ends).toEqual(isAndroid ? ['busy'] : []);
});

test('it tells whether anything but exact zeros has come since the start', async () => {
  microphone.behaviour = 'zeros';
  const heard = listen();
  await wait(1000);
  expect(heard.elapsedMs).toBeGreaterThan(0);
  expect(heard.heardSound).toBe(false);
  microphone.behaviour = 'working';
  await wait(100);
  microphone.behaviour = 'zeros';
  await wait(1000);
  expect(heard.heardSound).toBe(true);
});

test('a JavaScript thread that was blocked for ten seconds is no interruption', async () => {
  const heard = listen();
  await wait(1000);
  // The clock has jumped, and the watch's timer runs before the queued chunks do.
  jest.setSystemTime(Date.now() + 10_000);
  microphone.behaviour = 'nothing';
  await wait(250);
  microphone.behaviour = 'working';
  await wait(3000);
  expect(heard.ends).toEqual([]);
});

test('going to the background ends it, and merely going inactive does not', async () => {
  const heard = listen();
  await wait(500);
  system.moveTo('inactive');
  expect(heard.ends).toEqual([]);
  system.moveTo('background');
  expect(heard).toMatchObject({ ends: [null], leftApp: true });
});

test('the screen stays awake while the microphone is open', async () => {
  listen();
  await wait(5000);
  expect(system.wakeLocks.size).toBe(1);
});

test('the wake lock is asked for within the tap, before the microphone can prompt', () => {
  system.checkMs = 500;
  listen();
  expect(system.wakeLocks.size).toBe(1);
});
