import type { Page } from '@playwright/test';
import { CHUNK_SAMPLES, SAMPLE_RATE_HZ } from '../../src/pitch/audioFormat';
import { toPcm } from '../../test/support/pcm';
import { tap } from './app';

type Tapped = Window & typeof globalThis & { microphonePort?: MessagePort };

// For one Start, keeps hold of the port through which the app hears the microphone, once sound is coming through it.
const TAP_MICROPHONE = `{
  const Node = AudioWorkletNode;
  window.microphonePort = undefined;
  window.AudioWorkletNode = class extends Node {
    constructor(...args) {
      super(...args);
      window.AudioWorkletNode = Node;
      this.port.addEventListener('message', () => (window.microphonePort = this.port), { once: true });
    }
  };
  undefined;
}`;

/** In one go, a long sound would take so long to send that the app would miss the microphone. */
const SLICE_SAMPLES = 5 * SAMPLE_RATE_HZ;

const hear = (page: Page, sound: Float32Array) =>
  page.evaluate(
    ([base64, chunkSamples]) => {
      const bytes = atob(base64);
      const pcm = new Int16Array(new Uint8Array(bytes.length).map((_, at) => bytes.charCodeAt(at)).buffer);
      for (let at = 0; at < pcm.length; at += chunkSamples) {
        const data = new Float32Array(pcm.subarray(at, at + chunkSamples)).map((sample) => sample / 32768);
        (window as Tapped).microphonePort!.dispatchEvent(new MessageEvent('message', { data }));
      }
    },
    [toPcm(sound).toString('base64'), CHUNK_SAMPLES] as const,
  );

/**
 * Taps the button that starts listening, and hands the app this sound as fast as it can take it.
 * The microphone's own sound then goes on, unless `alone` shuts it out. That leaves two seconds until the app gives up.
 */
export async function startAndHear(
  page: Page,
  sound: Float32Array,
  { name = 'Start', alone = false } = {},
): Promise<void> {
  await page.evaluate(TAP_MICROPHONE);
  await tap(page, name);
  await page.waitForFunction(() => (window as Tapped).microphonePort !== undefined);
  if (!alone) return hear(page, sound);
  await page.evaluate(() => (window as Tapped).microphonePort!.close());
  for (let at = 0; at < sound.length; at += SLICE_SAMPLES) await hear(page, sound.subarray(at, at + SLICE_SAMPLES));
}
