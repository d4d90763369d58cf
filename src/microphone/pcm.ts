import { decode } from 'base64-arraybuffer';

/** Base64 of little-endian 16-bit PCM to floats. Gain may carry them past ±1; clipping them would only distort. */
export function decodePcmChunk(base64: string, gain: number): Float32Array {
  const bytes = decode(base64);
  const length = bytes.byteLength >> 1;
  const pcm = new Int16Array(bytes, 0, length);
  const samples = new Float32Array(length);
  const scale = gain / 32768;
  for (let i = 0; i < length; i++) samples[i] = pcm[i] * scale;
  return samples;
}
