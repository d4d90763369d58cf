import type { Text } from 'react-native';

// react-native-web's announcements do nothing. A live region must be in the page before its text changes.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';
document.body.append(region);

/** A browser swaps screens at once. */
export const SCREEN_CHANGE_MS = 0;

export function announce(text: string): void {
  // A new node is read out even when its text is the same.
  region.replaceChildren(document.createTextNode(text));
}

export const announceInFull = announce;

/** The returned function gives the focus back. */
export function moveFocusTo(heading: Text): () => void {
  const previous = document.activeElement as HTMLElement | null;
  const element = heading as unknown as HTMLElement;
  element.tabIndex = -1;
  element.style.outline = 'none';
  element.focus({ preventScroll: true });
  return () => previous?.focus({ preventScroll: true });
}
