import { setIsAudioActiveAsync } from 'expo-audio';
import { NativeModules, Platform } from 'react-native';
import type { IAudioRecord } from 'react-native-live-audio-stream';
import { CHUNK_SAMPLES, SAMPLE_RATE_HZ } from '../pitch';
import { type AudioSink, type CloseAudioInput, MicrophoneError } from './inputContract';
import { decodePcmChunk } from './pcm';
import { checkPermission } from './permission';

const IS_ANDROID = Platform.OS === 'android';

/** Android delivers ordinary speech at about −42 dBFS, where the −45 dBFS floor would keep only loud syllables. */
const GAIN = IS_ANDROID ? 10 ** (15 / 20) : 1;

/** Android's reader thread stops the recorder up to a chunk after `stop()`, and would kill a quicker restart. */
const SETTLE_MS = 300;

/** A real microphone always has some noise. Android sends exact zeros while another app holds it. */
const TAKEN_AFTER_ZERO_SAMPLES = 3 * SAMPLE_RATE_HZ;

/** Android never releases the recorder that `init` makes, so one is reused until it fails. */
let hasWorkingRecorder = false;

function loadStream(): IAudioRecord {
  if (!NativeModules.RNLiveAudioStream) throw new MicrophoneError('notBuiltIn');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a top-level import crashes Expo Go at launch
  return require('react-native-live-audio-stream').default;
}

function watchForZeros(sink: AudioSink): (samples: Float32Array) => void {
  let zeroSamples = 0;
  let heardSound = false;
  return (samples) => {
    if (samples.some((sample) => sample !== 0)) {
      heardSound = true;
      zeroSamples = 0;
    } else if ((zeroSamples += samples.length) >= TAKEN_AFTER_ZERO_SAMPLES) {
      sink.fail(heardSound ? 'interrupted' : 'busy');
    }
  };
}

export async function openAudioInput(sink: AudioSink): Promise<CloseAudioInput> {
  const stream = loadStream();
  // Without permission, Android's `start` throws natively, where JavaScript cannot catch it.
  if ((await checkPermission()) !== 'granted') throw new MicrophoneError('denied');

  if (!hasWorkingRecorder) {
    // `bufferSize` is in bytes. The types demand `wavFile`; the native code ignores it and writes no file.
    stream.init({
      sampleRate: SAMPLE_RATE_HZ,
      channels: 1,
      bitsPerSample: 16,
      bufferSize: 2 * CHUNK_SAMPLES,
      wavFile: '',
    });
  }
  hasWorkingRecorder = false;

  const checkZeros = IS_ANDROID ? watchForZeros(sink) : null;
  stream.on('data', (base64) => {
    const samples = decodePcmChunk(base64, GAIN);
    sink.hear(samples);
    checkZeros?.(samples);
  });
  stream.start();

  return async (afterFault) => {
    hasWorkingRecorder = !afterFault;
    // Not awaited: on Android its promise never settles.
    void stream.stop();
    // The library has no `off`; a new listener replaces the old one.
    stream.on('data', () => {});
    await new Promise<void>((resolve) => setTimeout(resolve, SETTLE_MS));
    // The library leaves iOS's audio session active, which keeps other apps' sound turned down.
    if (!IS_ANDROID) await setIsAudioActiveAsync(false);
  };
}
