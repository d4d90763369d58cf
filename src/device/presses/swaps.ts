import { create } from 'zustand';
import { contacts } from './contacts';

/** About the time that it takes to see a change and hold back a finger that is already on its way. */
const REACTION_MS = 300;

/** True for a moment after the app has swapped controls by itself. Touches are held off meanwhile. */
export const useSwapStore = create<{ settling: boolean }>(() => ({ settling: false }));

let expecting: ReturnType<typeof setTimeout> | undefined;
let settlingTimer: ReturnType<typeof setTimeout> | undefined;

export function spendContact(): void {
  const contact = contacts.latest();
  if (contact) contact.spent = true;
}

/** What changes within `withinMs` is the user's own doing. A timer, unlike a clock, waits for a slow render. */
export function expectSwap(withinMs: number): void {
  clearTimeout(expecting);
  expecting = setTimeout(() => (expecting = undefined), withinMs);
}

/** Call when other controls have taken the place of those on screen, as when a reading ends at its limit. */
export function reportSwap(): void {
  spendContact();
  if (expecting !== undefined) return;
  useSwapStore.setState({ settling: true });
  clearTimeout(settlingTimer);
  settlingTimer = setTimeout(() => {
    spendContact();
    useSwapStore.setState({ settling: false });
  }, REACTION_MS);
}
