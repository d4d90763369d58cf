import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useTheme } from '../../theme';
import { ScopeLine } from '../ScopeLine';
import { useStyles } from './ScrollBody.styles';

/** A screen's body. It fills the screen, scrolls when it must, and ends with the scope line when text is large. */
export function ScrollBody({ children, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const { largeText } = useTheme();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={useStyles().content} {...rest}>
      {children}
      {largeText && <ScopeLine />}
    </ScrollView>
  );
}
