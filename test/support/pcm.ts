/** Little-endian 16-bit PCM. */
export function toPcm(samples: Float32Array): Buffer {
  const { max, min, round } = Math;
  return Buffer.from(Int16Array.from(samples, (sample) => max(-32768, min(32767, round(sample * 32768)))).buffer);
}
