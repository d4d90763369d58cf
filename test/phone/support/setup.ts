/* eslint-disable @typescript-eslint/no-require-imports -- mock factories are hoisted above the imports */
import { NativeModules } from 'react-native';
import { microphone, nativeStream } from './fakeNativeStream';
import { storage } from './fakeStorage';
import { system } from './fakeSystem';

jest.mock('@react-native-async-storage/async-storage', () => require('./fakeStorage').storage);
jest.mock('expo-audio', () => ({
  getRecordingPermissionsAsync: () => require('./fakeSystem').system.getPermission(),
  requestRecordingPermissionsAsync: () => require('./fakeSystem').system.requestPermission(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => require('./fakeSystem').system.wakeLocks.add(tag),
  deactivateKeepAwake: async (tag: string) => require('./fakeSystem').system.wakeLocks.delete(tag),
}));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(async () => {}), ImpactFeedbackStyle: { Light: 'light' } }));
jest.mock('expo-font', () => ({ useFonts: jest.fn(() => [true, null]) }));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(() => null),
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.useFakeTimers();
// Storage faults are logged on purpose, and libraries warn of their own deprecations.
jest.spyOn(console, 'warn').mockImplementation(() => {});
jest.spyOn(console, 'error');

beforeEach(async () => {
  // The app's queue of storage calls outlives a test, so what the last one left in it has to end first.
  storage.wake();
  await jest.advanceTimersByTimeAsync(10_000);
  NativeModules.RNLiveAudioStream = nativeStream;
  jest.clearAllMocks();
  for (const fake of [microphone, storage, system]) fake.reset();
});
