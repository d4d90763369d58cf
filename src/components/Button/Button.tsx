import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './Button.styles';

const LABEL_COLORS = { solid: 'onAccent', soft: 'ink', outlined: 'ink' } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Dimmed and deaf to presses. A disabled button would lose the focus, which it needs if its work fails. */
  busy?: boolean;
};

export function Button({ label, onPress, look = 'solid', icon, busy }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      meaning={label}
      onPress={() => !busy && onPress()}
      aria-busy={busy}
      style={[styles.button, styles[look], busy && styles.busy]}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[look]} />}
      <AppText variant="control" color={LABEL_COLORS[look]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
