import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStyles } from './Card.styles';

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}
