import { DeviceEventEmitter, Platform } from 'react-native';
import { toPcm } from '../../support/pcm';
import { concat, whiteNoise } from '../../support/signals';
import { system } from './fakeSystem';

const IS_ANDROID = Platform.OS === 'android';
/** Android's voice source delivers speech this much below the level that the detector expects. */
const INPUT_GAIN = IS_ANDROID ? 10 ** (-15 / 20) : 1;
const ROOM_NOISE = whiteNoise(1, -62);

type Options = { sampleRate: number; channels: number; bitsPerSample: number; bufferSize: number };
type Behaviour = 'working' | 'nothing' | 'empty chunks' | 'zeros';

let recorder: { permitted: boolean; running: boolean; chunkSamples: number } | null = null;
let isRecording = false;
let waiting: Float32Array = new Float32Array();

function nextChunk(length: number): Float32Array {
  const sound = waiting.subarray(0, length);
  waiting = waiting.subarray(length);
  return concat(sound, ROOM_NOISE.subarray(sound.length, length)).map((sample) => sample * INPUT_GAIN);
}

function deliver(length: number): void {
  const chunk = nextChunk(length);
  if (microphone.behaviour === 'nothing') return;
  const heard = { working: chunk, zeros: new Float32Array(length), 'empty chunks': new Float32Array() };
  DeviceEventEmitter.emit('data', toPcm(heard[microphone.behaviour]).toString('base64'));
}

/** Like Android's reader thread, it notices a stop one chunk late, and then stops whichever recorder is current. */
function runReader(): void {
  const { chunkSamples } = recorder!;
  let chunksToDrop = IS_ANDROID ? 2 : 0;
  microphone.mostReaders = Math.max(microphone.mostReaders, ++microphone.readers);
  const timer = setInterval(() => {
    if (recorder!.running && chunksToDrop-- <= 0) deliver(chunkSamples);
    if (isRecording) return;
    clearInterval(timer);
    microphone.readers--;
    recorder!.running = false;
  }, chunkSamples / 16);
}

/** The native half of react-native-live-audio-stream, with the faults that its source shows. */
export const nativeStream = {
  init(options: Options) {
    microphone.inits.push(options);
    isRecording = false;
    const bytes = Math.max(options.bufferSize, microphone.minBufferBytes);
    recorder = { permitted: system.permission === 'granted', running: false, chunkSamples: bytes / 2 };
  },
  start() {
    // A native exception, which JavaScript could not catch.
    if (!recorder?.permitted) return void microphone.crashes++;
    isRecording = recorder.running = true;
    runReader();
  },
  stop() {
    isRecording = false;
    if (IS_ANDROID) return new Promise(() => {});
    recorder!.running = false;
  },
  addListener() {},
  removeListeners() {},
};

/** The test's side of it. */
export const microphone = {
  behaviour: 'working' as Behaviour,
  minBufferBytes: 0,
  inits: [] as Options[],
  readers: 0,
  mostReaders: 0,
  crashes: 0,
  /** The sound that the next chunks carry. Room noise follows it. */
  queue(samples: Float32Array) {
    waiting = samples;
  },
  reset() {
    Object.assign(microphone, { behaviour: 'working', minBufferBytes: 0, inits: [], mostReaders: 0, crashes: 0 });
    waiting = new Float32Array();
  },
};
