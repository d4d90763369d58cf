import { SAMPLE_RATE_HZ } from '../pitch';
import { openMediaStream, releaseMediaStream } from './browserMedia';
import { createChunkCapture } from './chunkCapture';
import { inTime } from './deadline';
import { type AudioSink, type CloseAudioInput, MicrophoneError } from './inputContract';

/** A browser may ask again at Start. Past this, "Listening…" would be untrue for too long. */
const PROMPT_MS = 60_000;

/** An ended or muted track goes on yielding zeros, which would pass for a silent room. */
const carriesSound = (track: MediaStreamTrack): boolean => track.readyState === 'live' && !track.muted;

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
  const [track] = stream.getAudioTracks();
  if (track?.readyState !== 'live') throw new MicrophoneError('busy');
  track.onended = track.onmute = () => sink.fail('interrupted');

  const { context, source } = connectAt16kHz(stream);
  try {
    const capture = await inTime(createChunkCapture(context));
    capture.port.onmessage = (event: MessageEvent<Float32Array>) => carriesSound(track) && sink.hear(event.data);
    // Only a node that leads to the destination is sure to be run.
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
  const stream = await openMediaStream(PROMPT_MS);
  // Stop lets go of the microphone at once, also while the next step hangs.
  void sink.ended.then(() => releaseMediaStream(stream));
  const context = await captureChunks(stream, sink);
  return () => context.close();
}
