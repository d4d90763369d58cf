import type { MicrophoneFault } from '../types';

export type AudioSink = {
  /** 16 kHz mono, full scale ±1. */
  hear(samples: Float32Array): void;
  fail(fault: MicrophoneFault): void;
  /** Resolves when no more sound is wanted, which may be before the input has opened. */
  ended: Promise<void>;
};

/** Resolves once the microphone may be opened again. */
export type CloseAudioInput = () => Promise<void>;

export class MicrophoneError extends Error {
  constructor(readonly fault: MicrophoneFault) {
    super(`Microphone fault: ${fault}`);
  }
}

export function faultOf(error: unknown): MicrophoneFault {
  return error instanceof MicrophoneError ? error.fault : 'unknown';
}
