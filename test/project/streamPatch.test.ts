import { readFileSync } from 'node:fs';

// The adapter and its stand-in both count on the patch. An install with --ignore-scripts leaves it out.
const installed = (path: string) => readFileSync(`node_modules/react-native-live-audio-stream/${path}`, 'utf8');
const android = installed('android/src/main/java/com/imxiqi/rnliveaudiostream/RNLiveAudioStreamModule.java');
const ios = installed('ios/RNLiveAudioStream.m');

describe('the installed react-native-live-audio-stream is patched', () => {
  test('iOS records in measurement mode, without Bluetooth', () => {
    expect(ios.match(/AVAudioSession(Category|Mode)\w+/g)).toEqual([
      'AVAudioSessionCategoryRecord',
      'AVAudioSessionModeMeasurement',
    ]);
  });

  test('iOS activates its session at the start, and hands it back at the stop', () => {
    expect(ios).toMatch(/METHOD\(start\).*setActive: YES.*METHOD\(stop\).*setActive: NO/s);
  });

  test('Android checks its one recorder, catches a refusal, and always releases it', () => {
    expect(android.match(/new AudioRecord/g)).toHaveLength(1);
    expect(android).toMatch(
      /try \{\s+recorder = new AudioRecord.*STATE_INITIALIZED.*startRecording.*catch \(Exception.*finally \{[^}]*release\(\)/s,
    );
  });

  test('Android answers a stop once its reader has finished', () => {
    expect(android).toMatch(/void stop\(.*\.join\(.*promise\.resolve/s);
  });
});

test('check 12: the native code that handles sound opens no file', () => {
  expect(android + ios).not.toMatch(/File|OutputStream/);
});
