import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './Button.styles';

const LABEL_COLORS = { solid: 'onAccent', soft: 'accent', outlined: 'ink' } as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  look?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  disabled?: boolean;
};

export function Button({ label, onPress, look = 'solid', icon, disabled }: ButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      meaning={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[look]]}
    >
      {icon && <Icon name={icon} color={LABEL_COLORS[look]} />}
      <AppText variant="control" color={LABEL_COLORS[look]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}
