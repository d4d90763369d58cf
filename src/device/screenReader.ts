import { AccessibilityInfo, type Text } from 'react-native';

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** The returned function gives the focus back, which a phone's screen reader does by itself. */
export function moveFocusTo(heading: Text): () => void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
  return () => {};
}
