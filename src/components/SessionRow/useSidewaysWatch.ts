import { useRef } from 'react';
import type { ViewProps } from 'react-native';
import { spendContact } from '../../device';

/** A tap may wobble by this much. */
const SLOP = 10;

/**
 * Spends a touch as soon as it heads sideways, which is before Swipeable takes it.
 * Chromium decides at the first move, and would otherwise fling, and swallow the next tap to stop that.
 */
export function useSidewaysWatch(): Pick<ViewProps, 'onTouchStart' | 'onTouchMove'> {
  const start = useRef({ pageX: 0, pageY: 0 });
  return {
    onTouchStart: ({ nativeEvent }) => (start.current = nativeEvent.changedTouches[0]),
    onTouchMove({ nativeEvent }) {
      const [{ pageX, pageY }] = nativeEvent.changedTouches;
      const across = Math.abs(pageX - start.current.pageX);
      if (across > Math.max(SLOP, Math.abs(pageY - start.current.pageY))) spendContact();
    },
  };
}
