import { useLayoutEffect, useRef } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';
import { contacts } from './contacts';
import type { Contact } from './contract';
import { expectSwap, reportSwap } from './swaps';

/** From one tap's lift to the next one's touch. Android's double tap allows 300 ms, and iOS's about 350. */
const DOUBLE_TAP_MS = 350;
/** Less than the distance between the centres of any two controls. */
const SAME_SPOT = 32;

/** `pressed` is the control that the tap pressed, if it counted. */
type Tap = { contact: Contact; liftedAtMs: number; pressed: object | null };

let lastTap: Tap | null = null;

function follows({ contact: first, liftedAtMs }: Tap, second: Contact): boolean {
  const pauseMs = second.downAtMs - liftedAtMs;
  return pauseMs >= 0 && pauseMs < DOUBLE_TAP_MS && Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT;
}

export type Control = {
  onPress(): void;
  /** Changes when the control comes to do something else in the same place. */
  meaning?: string;
  /** Quick taps on this control are each meant, as on − and +. */
  repeats?: boolean;
};

/**
 * A Pressable's handlers. They drop a press that began before the control was there, and the second half of a
 * double tap. A press without a contact, as from a keyboard, TalkBack or a browser's screen reader, always counts.
 * VoiceOver presses with a real touch, and is judged as a finger is.
 */
export function usePressGuard({ onPress, meaning, repeats }: Control): Pick<PressableProps, 'onPressIn' | 'onPress'> {
  const self = useRef<{ meaning?: string; contactBefore: Contact | null }>({ meaning, contactBefore: null });
  useLayoutEffect(() => {
    if (meaning !== self.current.meaning) reportSwap();
    self.current = { meaning, contactBefore: contacts.latest() };
  }, [meaning]);

  function isMeant(press: GestureResponderEvent): boolean {
    const contact = contacts.latest();
    const liftedAtMs = contacts.liftedAtMs(press);
    if (!contact || liftedAtMs === null) return true;
    if (contact === self.current.contactBefore || contact.spent) return false;

    const isSecondHalf = lastTap && follows(lastTap, contact) && !(repeats && lastTap.pressed === self);
    // A dropped tap is remembered too, so that a burst of any length is one action.
    lastTap = { contact, liftedAtMs, pressed: isSecondHalf ? null : self };
    return !isSecondHalf;
  }

  return {
    onPressIn: contacts.onPressIn,
    onPress(press) {
      if (!isMeant(press)) return;
      expectSwap(DOUBLE_TAP_MS);
      onPress();
    },
  };
}
