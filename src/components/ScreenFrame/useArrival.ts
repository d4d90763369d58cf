import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import type { Text } from 'react-native';
import { announceInFull, moveFocusTo, SCREEN_CHANGE_MS } from '../../device';

/** Whether the screen that was last in front stood over the tabs. */
let lastWasPushed = false;

type Arrival = { pushed: boolean; announcement?: string };

/**
 * A screen that opens or closes over the tabs takes the focused control away, so the title that this refers to
 * gets the focus. A change of tab leaves it on the tab.
 */
export function useArrival({ pushed, announcement }: Arrival): RefObject<Text | null> {
  const title = useRef<Text>(null);
  const unsaid = useRef(announcement);

  useFocusEffect(
    useCallback(() => {
      const focusIsLost = pushed || lastWasPushed;
      lastWasPushed = focusIsLost;
      if (!focusIsLost) return;
      const timer = setTimeout(() => {
        lastWasPushed = pushed;
        if (title.current) moveFocusTo(title.current);
        if (unsaid.current) announceInFull(unsaid.current);
        unsaid.current = undefined;
      }, SCREEN_CHANGE_MS);
      return () => clearTimeout(timer);
    }, [pushed]),
  );

  return title;
}
