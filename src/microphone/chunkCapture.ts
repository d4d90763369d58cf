import { CHUNK_SAMPLES } from '../pitch';

const NAME = 'chunk-capture';

// Runs on the browser's audio thread, and gathers its 128-sample blocks into chunks.
// It is text in the bundle, because a file would have to be fetched at every Start.
const PROCESSOR = `
registerProcessor('${NAME}', class extends AudioWorkletProcessor {
  chunk = new Float32Array(${CHUNK_SAMPLES});
  filled = 0;

  process([[mono = []]]) {
    for (const sample of mono) {
      this.chunk[this.filled++] = sample;
      if (this.filled === this.chunk.length) {
        this.port.postMessage(this.chunk);
        this.filled = 0;
      }
    }
    return true;
  }
});`;

let processorUrl: string | undefined;

/** A node that posts what it hears, mixed to mono, one chunk at a time. Its output is silent. */
export async function createChunkCapture(context: AudioContext): Promise<AudioWorkletNode> {
  processorUrl ??= URL.createObjectURL(new Blob([PROCESSOR], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(processorUrl);
  return new AudioWorkletNode(context, NAME, { channelCount: 1, channelCountMode: 'explicit' });
}
