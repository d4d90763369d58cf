import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './EdgeStepper.styles';

const HOLD = { afterMs: 400, everyMs: 100 };

/** A finger this far from where it came down has left the button. A browser would go on counting it as held. */
const SLID_OFF = 32;

type StepButtonProps = {
  label: string;
  icon: 'plus' | 'minus';
  /** Null at a limit. */
  onStep: (() => void) | null;
};

/** One step for a tap, and one after another while it is held. */
export function StepButton({ label, icon, onStep }: StepButtonProps): ReactElement {
  const styles = useStyles();
  const [held, setHeld] = useState(false);
  // A control that is disabled under the finger may never hear it lift.
  if (held && !onStep) setHeld(false);

  const step = useEffectEvent(() => onStep?.());
  useEffect(() => {
    if (!held) return;
    step();
    const timer = setInterval(step, HOLD.everyMs);
    return () => clearInterval(timer);
  }, [held]);

  const downAt = useRef({ x: 0, y: 0 });
  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (Math.hypot(pageX - downAt.current.x, pageY - downAt.current.y) > SLID_OFF) setHeld(false);
  }

  return (
    <Touchable
      label={label}
      disabled={!onStep}
      repeats
      onPress={() => onStep?.()}
      delayLongPress={HOLD.afterMs}
      onPressIn={({ nativeEvent }) => (downAt.current = { x: nativeEvent.pageX, y: nativeEvent.pageY })}
      onPressMove={follow}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
