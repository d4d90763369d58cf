import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { type Control, linkKeys, usePressGuard } from '../../device';
import { useStyles } from './Touchable.styles';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> &
  Control & { label: string; style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a label, a thumb-sized target, a pressed look, and only presses that were meant. */
export function Touchable({
  label,
  style,
  disabled,
  onPress,
  onPressIn,
  meaning,
  repeats,
  ...rest
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const guard = usePressGuard({ onPress, meaning, repeats });
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
      onPress={guard.onPress}
      onPressIn={(event) => {
        guard.onPressIn?.(event);
        onPressIn?.(event);
      }}
      {...(rest.role === 'link' && !disabled && linkKeys(onPress))}
      {...rest}
    />
  );
}
