import { AccessibilityInfo, type Text } from 'react-native';

/** A screen reader drops its focus and its speech while a screen slides in or out. */
export const SCREEN_CHANGE_MS = 500;

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For news that comes with a change of screen. On iOS, the move of focus would otherwise cut it off. */
export function announceInFull(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true, priority: 'high' });
}

/** The returned function gives the focus back, which a phone's screen reader does by itself. */
export function moveFocusTo(heading: Text): () => void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
  return () => {};
}
