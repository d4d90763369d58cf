import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './Chip.styles';

/** The look of a small control. The `Touchable` around it makes it thumb-sized. */
export function Chip({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().chip, style]} {...rest} />;
}
