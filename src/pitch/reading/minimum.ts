import { FRAMES_PER_SECOND } from '../audioFormat';

/** A result needs three seconds of voice. */
export const MIN_VOICED_FRAMES = 3 * FRAMES_PER_SECOND;
