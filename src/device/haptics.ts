import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightTap(): void {
  // Not every device can vibrate.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
