import { AccessibilityInfo, type Text } from 'react-native';

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

export function moveFocusTo(heading: Text): void {
  AccessibilityInfo.sendAccessibilityEvent(heading, 'focus');
}
