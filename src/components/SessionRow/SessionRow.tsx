import { memo, type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ACTIONS, formatDateTime, formatHz, formatSpan, PROGRESS } from '../../content';
import { confirmAndDelete } from '../../stores';

import type { Session } from '../../types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './SessionRow.styles';

const DELETE_ACTION = [{ name: 'delete', label: ACTIONS.delete }];

type SessionRowProps = { session: Session; withSwipe: boolean; onOpen: (id: string) => void };

/** A swipe, a long press and a screen reader's action all lead to the same confirmation. */
export const SessionRow = memo(function SessionRow({ session, withSwipe, onOpen }: SessionRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, a swipe with the mouse ends in a click on the row.
  const [swiping, setSwiping] = useState(false);

  async function askToDelete(): Promise<void> {
    if (!(await confirmAndDelete(session))) swipeable.current?.close();
  }

  const row = (
    <Touchable
      label={PROGRESS.describeRow(session)}
      accessibilityHint={PROGRESS.rowHint}
      accessibilityActions={DELETE_ACTION}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && askToDelete()}
      onPress={() => !swiping && onOpen(session.id)}
      onLongPress={() => !swiping && askToDelete()}
      style={styles.row}
    >
      <View style={styles.line}>
        <AppText>{formatDateTime(session.createdAt)}</AppText>
        <View style={styles.median}>
          <AppText variant="note" color="inkSoft">
            {PROGRESS.median}
          </AppText>
          <AppText variant="figureLarge">{formatHz(session.medianHz)}</AppText>
        </View>
      </View>
      <View style={styles.line}>
        <AppText variant="note" color="inkSoft">
          {PROGRESS.inRange(session)}
        </AppText>
        <AppText variant="figureSmall" color="inkSoft">
          {formatSpan(session)}
        </AppText>
      </View>
    </Touchable>
  );
  if (!withSwipe) return row;

  const underRow = (): ReactElement => (
    <View style={styles.underRow} aria-hidden>
      <Icon name="bin" />
      <AppText variant="tab">{ACTIONS.delete}</AppText>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      renderRightActions={underRow}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillOpen={askToDelete}
      onSwipeableClose={() => setSwiping(false)}
      childrenContainerStyle={styles.opaque}
    >
      {row}
    </ReanimatedSwipeable>
  );
});
