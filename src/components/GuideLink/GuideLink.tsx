import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RESULT } from '../../content';
import type { GuideTopic } from '../../types';
import { Touchable } from '../Touchable';

type GuideLinkProps = { topic: GuideTopic; label: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Opens the Guide on top of this screen, so that Back finds it as it was. */
export function GuideLink({ topic, ...rest }: GuideLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      accessibilityHint={RESULT.explainHint}
      onPress={() => navigation.navigate('GuideTopic', { topic })}
      {...rest}
    />
  );
}
