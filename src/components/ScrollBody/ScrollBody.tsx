import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { ScopeLine } from '../ScopeLine';
import { useStyles } from './ScrollBody.styles';

/** A screen's body. It fills the screen, and scrolls when it must. */
export function ScrollBody({ children, ...rest }: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={useStyles().content} {...rest}>
      {children}
      <ScopeLine place="body" />
    </ScrollView>
  );
}
