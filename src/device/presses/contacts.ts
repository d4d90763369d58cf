import type { GestureResponderEvent } from 'react-native';
import type { Contact, ContactWatch } from './contract';

let latest: Contact | null = null;

export const contacts: ContactWatch = {
  latest: () => latest,
  onPressIn({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    latest = { x: pageX, y: pageY, downAtMs: timestamp };
  },
  // A keyboard's or TalkBack's press has no touch in it. VoiceOver's is a real touch.
  liftedAtMs: (press) => (press?.nativeEvent?.pageX === undefined ? null : press.nativeEvent.timestamp),
};
