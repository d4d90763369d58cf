import { DeviceEventEmitter, Platform } from 'react-native';
import { toPcm } from '../../support/pcm';
import { amplified } from '../../support/levels';
import { concat, whiteNoise } from '../../support/signals';
import { system } from './fakeSystem';

const IS_ANDROID = Platform.OS === 'android';
const ROOM_NOISE = whiteNoise(1, -62);

type Options = { sampleRate: number; channels: number; bitsPerSample: number; bufferSize: number };
type Behaviour = 'working' | 'nothing' | 'empty chunks' | 'zeros';

let chunkSamples = 0;
let reader: { finish(): void } | null = null;
let waiting: Float32Array = new Float32Array();

function nextChunk(length: number): Float32Array {
  const sound = waiting.subarray(0, length);
  waiting = waiting.subarray(length);
  return amplified(concat(sound, ROOM_NOISE.subarray(sound.length, length)), microphone.sensitivityDb);
}

function deliver(length: number): void {
  const chunk = nextChunk(length);
  if (microphone.behaviour === 'nothing') return;
  const heard = { working: chunk, zeros: new Float32Array(length), 'empty chunks': new Float32Array() };
  DeviceEventEmitter.emit('data', toPcm(heard[microphone.behaviour]).toString('base64'));
}

function runReader(): { finish(): void } {
  let chunksToDrop = IS_ANDROID ? 2 : 0;
  microphone.mostReaders = Math.max(microphone.mostReaders, ++microphone.readers);
  const timer = setInterval(() => chunksToDrop-- <= 0 && deliver(chunkSamples), chunkSamples / 16);
  return {
    finish() {
      clearInterval(timer);
      microphone.readers--;
    },
  };
}

/** The native half of react-native-live-audio-stream, as its source reads with our patch. */
export const nativeStream = {
  init(options: Options) {
    microphone.inits.push(options);
    chunkSamples = Math.max(options.bufferSize, microphone.minBufferBytes) / 2;
  },
  /** A refusal is not reported: no chunk ever comes. */
  start() {
    if (system.permission === 'granted' && !microphone.refuses) reader = runReader();
  },
  /** iOS stops at once. Android answers when its reader has finished the chunk in hand. */
  stop() {
    const stopping = reader;
    reader = null;
    if (!IS_ANDROID) return stopping?.finish();
    return new Promise<void>((answer) =>
      setTimeout(() => {
        stopping?.finish();
        if (!microphone.hangsOnStop) answer();
      }, chunkSamples / 16),
    );
  },
  addListener() {},
  removeListeners() {},
};

const untouched = () => ({
  behaviour: 'working' as Behaviour,
  /** From the queued sound to the chunks. Neither platform's undoes the app's starting gain, as no phone's would. */
  sensitivityDb: IS_ANDROID ? -20 : -7,
  refuses: false,
  hangsOnStop: false,
  minBufferBytes: 0,
  inits: [] as Options[],
  mostReaders: 0,
});

/** The test's side of it. */
export const microphone = {
  ...untouched(),
  readers: 0,
  /** The sound that the next chunks carry. Room noise follows it. */
  queue(samples: Float32Array) {
    waiting = samples;
  },
  reset() {
    Object.assign(microphone, untouched());
    waiting = new Float32Array();
  },
};
