import type { GestureResponderEvent } from 'react-native';

/** A finger, or a mouse button, coming down. Times are the events' own, so a busy JavaScript thread cannot skew them. */
export type Contact = {
  x: number;
  y: number;
  downAtMs: number;
  /** It has done its work as a swipe, or what it was aimed at has gone. It presses nothing when it lifts. */
  spent?: boolean;
};

export type ContactWatch = {
  latest(): Contact | null;
  /** For every control, where the platform has no other way to see contacts. */
  onPressIn?(event: GestureResponderEvent): void;
  /** Null for a press that no finger or mouse made. */
  liftedAtMs(press: GestureResponderEvent | undefined): number | null;
};
