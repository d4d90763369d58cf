import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../theme';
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
  /** At work, and deaf to presses. A disabled button would lose the focus, which it needs if its work fails. */
  busy?: boolean;
  disabled?: boolean;
};

export function Button({ label, onPress, look = 'solid', icon, busy, disabled }: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[look];
  return (
    <Touchable
      label={label}
      meaning={label}
      onPress={() => !busy && onPress()}
      aria-busy={busy}
      disabled={disabled}
      style={[styles.button, styles[look]]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[color]} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant="control" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
