import type { MicrophoneFault } from '../types';
import { inTime } from './deadline';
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

/** Null in browsers that cannot be asked about the microphone without prompting. */
export async function queryPermission(): Promise<PermissionStatus | null> {
  try {
    return await navigator.permissions.query({ name: 'microphone' });
  } catch {
    return null;
  }
}

/** Stays pending for as long as the browser may be showing its prompt. */
async function untilPromptGone(): Promise<void> {
  const status = await inTime(queryPermission());
  if (status && status.state !== 'prompt') return;
  await new Promise((answered) => status?.addEventListener('change', answered, { once: true }));
}

async function requestStream(): Promise<MediaStream> {
  if (!navigator.mediaDevices) throw new MicrophoneError('unsupportedBrowser');
  try {
    return await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
  } catch (error) {
    throw new MicrophoneError(FAULTS[(error as DOMException).name] ?? 'unknown');
  }
}

/** The user has `promptMs` to answer a prompt. The browser's own time to deliver starts after that. */
export async function openMediaStream(promptMs: number): Promise<MediaStream> {
  const stream = requestStream();
  try {
    await inTime(Promise.race([stream, untilPromptGone()]), promptMs);
    return await inTime(stream);
  } catch (error) {
    // A request cannot be withdrawn, so a stream that comes late is let go.
    stream.then(releaseMediaStream, () => {});
    throw error;
  }
}

export function releaseMediaStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}
