import { NativeModules, Platform } from 'react-native';
import type { IAudioRecord } from 'react-native-live-audio-stream';
import { CHUNK_SAMPLES, SAMPLE_RATE_HZ } from '../pitch';
import { inTime } from './deadline';
import { type AudioSink, type CloseAudioInput, MicrophoneError } from './inputContract';
import { decodePcmChunk } from './pcm';
import { checkPermission } from './permission';

/**
 * Both systems are asked for unprocessed sound, in which ordinary speech is near −42 dBFS. This lifts it clear of the
 * −45 dBFS floor, under which the detector needs a moment to tell a voice from a machine.
 */
const STARTING_GAIN = 10 ** (15 / 20);

/** `bufferSize` is in bytes. The types demand `wavFile`; the native code ignores it and writes no file. */
const FORMAT = {
  sampleRate: SAMPLE_RATE_HZ,
  channels: 1,
  bitsPerSample: 16,
  bufferSize: 2 * CHUNK_SAMPLES,
  wavFile: '',
};

/** A real microphone always has some noise. Android sends exact zeros while another app holds it. */
const TAKEN_AFTER_ZERO_SAMPLES = 3 * SAMPLE_RATE_HZ;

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
  // The library reports no refusal. And once the source has ended, the one native stream may be its successor's.
  const permission = await inTime(Promise.race([sink.ended, checkPermission()]));
  if (permission !== 'granted') throw new MicrophoneError('denied');

  const checkZeros = Platform.OS === 'android' ? watchForZeros(sink) : null;
  stream.init(FORMAT);
  stream.on('data', (base64) => {
    const samples = decodePcmChunk(base64, STARTING_GAIN);
    sink.hear(samples);
    checkZeros?.(samples);
  });
  stream.start();

  return async () => {
    // The library has no `off`; a new listener replaces the old one.
    stream.on('data', () => {});
    await stream.stop();
  };
}
