import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './EdgeStepper.styles';

const HOLD = { afterMs: 400, everyMs: 100 };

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

  return (
    <Touchable
      label={label}
      disabled={!onStep}
      repeats
      onPress={() => onStep?.()}
      delayLongPress={HOLD.afterMs}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={styles.button}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
