import { MicrophoneError } from './inputContract';
import { watchForStall } from './stallWatch';

/** A Bluetooth microphone can take a few seconds to open. */
export const ANSWER_MS = 5000;

/** The system's answer, or an error if it does not come in time. */
export function inTime<T>(answer: Promise<T>, limitMs = ANSWER_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const watch = watchForStall(limitMs, () => reject(new MicrophoneError('unanswered')));
    void answer.then(resolve, reject).finally(watch.cancel);
  });
}
