import { SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { toPcm } from '../../test/support/pcm';

export function toWav(samples: Float32Array): Buffer {
  const data = toPcm(samples);
  const u32 = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const u16 = (...values: number[]) => Buffer.from(Uint16Array.from(values).buffer);
  const chunk = (name: string, ...parts: Buffer[]) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), u32(body.length), body]);
  };
  const [pcmFormat, mono, bytesPerSample] = [1, 1, 2];
  const format = [u16(pcmFormat, mono), u32(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * bytesPerSample), u16(bytesPerSample, 16)];
  return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', ...format), chunk('data', data));
}
