import type { MicrophoneFault } from '../types';
import { MicrophoneError } from './inputContract';

const FAULTS: Record<string, MicrophoneFault | undefined> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

/** With the browser's voice processing on, a steady pitch fades away within seconds. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

export async function openMediaStream(): Promise<MediaStream> {
  if (!navigator.mediaDevices) throw new MicrophoneError('unsupportedBrowser');
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    throw new MicrophoneError(FAULTS[(error as DOMException).name] ?? 'unknown');
  }
}

export function releaseMediaStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
