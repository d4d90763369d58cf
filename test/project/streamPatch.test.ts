import { readFileSync } from 'node:fs';

// The adapter and its stand-in both count on the patch. An install with --ignore-scripts leaves it out.
const installed = (path: string) => readFileSync(`node_modules/react-native-live-audio-stream/${path}`, 'utf8');
const android = installed('android/src/main/java/com/imxiqi/rnliveaudiostream/RNLiveAudioStreamModule.java');
const ios = installed('ios/RNLiveAudioStream.m');
const [iosStart, iosStop] = ios.split('METHOD(stop)');
const SESSION_SETTINGS = /AVAudioSession(Category|Mode)\w+/g;

describe('the installed react-native-live-audio-stream is patched', () => {
  test('iOS records in measurement mode, without Bluetooth', () => {
    expect(iosStart.match(SESSION_SETTINGS)).toEqual(['AVAudioSessionCategoryRecord', 'AVAudioSessionModeMeasurement']);
  });

  test('iOS activates its session at the start, and hands it back at the stop', () => {
    expect(ios).toMatch(/METHOD\(start\).*setActive: YES.*METHOD\(stop\).*setActive: NO/s);
  });

  test('iOS leaves the record category at the stop', () => {
    expect(iosStop.match(SESSION_SETTINGS)).toEqual(['AVAudioSessionCategoryAmbient', 'AVAudioSessionModeDefault']);
  });

  test('Android ends its reader, which releases the recorder, when the module is invalidated', () => {
    expect(android).toMatch(
      /while \(recordingThread == Thread.currentThread\(\)\).*void invalidate\(\) \{\s+recordingThread = null;/s,
    );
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
