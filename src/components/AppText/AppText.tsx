import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { type Colors, type TextVariant, useTheme } from '../../theme';
import { CENTRED, RAGGED, useStyles } from './AppText.styles';

export type AppTextProps = TextProps & {
  ref?: Ref<Text>;
  variant?: TextVariant;
  color?: keyof Colors;
  /** Makes the text a heading of this level. */
  heading?: 1 | 2 | 3;
  /** In lines of even length, so that no word is stranded on the last. */
  centred?: boolean;
};

export function AppText({
  variant = 'prose',
  color = 'ink',
  heading,
  centred,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      // The styles hold the system's text size already. Android's own scaling would cap a font and not its line height.
      allowFontScaling={false}
      style={[styles[variant], { color: colors[color] }, centred ? CENTRED : RAGGED, style]}
      textBreakStrategy={centred ? 'balanced' : 'highQuality'}
      lineBreakStrategyIOS="push-out"
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    />
  );
}
