// Runs on the browser's audio thread, and gathers its 128-sample blocks into chunks for the app.
class ChunkCapture extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.chunk = new Float32Array(processorOptions.chunkSamples);
    this.filled = 0;
  }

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
}

registerProcessor('chunk-capture', ChunkCapture);
