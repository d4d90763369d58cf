import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useStyles } from './Touchable.styles';

type TouchableProps = Omit<PressableProps, 'style'> & { label: string; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a label, a thumb-sized target and a pressed look. */
export function Touchable({ label, style, disabled, ...rest }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}
