import { CHUNK_SAMPLES, SAMPLE_RATE_HZ } from '../pitch';
import { openMediaStream, releaseMediaStream } from './browserMedia';
import { type AudioSink, type CloseAudioInput, MicrophoneError } from './inputContract';

function connectAt16kHz(stream: MediaStream): { context: AudioContext; source: AudioNode } {
  let context: AudioContext | undefined;
  try {
    context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    if (context.sampleRate === SAMPLE_RATE_HZ) return { context, source: context.createMediaStreamSource(stream) };
  } catch {
    // Some browsers refuse the rate outright, and others refuse to resample a microphone to it.
  }
  void context?.close();
  throw new MicrophoneError('unsupportedRate');
}

async function captureChunks(stream: MediaStream, sink: AudioSink): Promise<AudioContext> {
  const { context, source } = connectAt16kHz(stream);
  try {
    await context.audioWorklet.addModule('chunk-capture.js');
    const capture = new AudioWorkletNode(context, 'chunk-capture', {
      channelCount: 1,
      channelCountMode: 'explicit',
      processorOptions: { chunkSamples: CHUNK_SAMPLES },
    });
    capture.port.onmessage = (event: MessageEvent<Float32Array>) => sink.hear(event.data);
    // The node's output is silent. Only a node that leads to the destination is sure to be run.
    source.connect(capture).connect(context.destination);
    // Not awaited: it stays pending if the browser refuses, and the stall watch then reports that.
    context.resume().catch(() => {});
    return context;
  } catch (error) {
    void context.close();
    throw error;
  }
}

export async function openAudioInput(sink: AudioSink): Promise<CloseAudioInput> {
  const stream = await openMediaStream();
  try {
    const context = await captureChunks(stream, sink);
    for (const track of stream.getTracks()) track.onended = track.onmute = () => sink.fail('interrupted');
    return async () => {
      releaseMediaStream(stream);
      await context.close();
    };
  } catch (error) {
    releaseMediaStream(stream);
    throw error;
  }
}
