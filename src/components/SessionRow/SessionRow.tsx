import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ACTIONS, formatDateTime, formatHz, keepFiguresWhole, PROGRESS } from '../../content';
import { spendContact } from '../../device';
import { confirmAndDelete } from '../../stores';
import type { Session } from '../../types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './SessionRow.styles';

const DELETE_ACTION = [{ name: 'delete', label: ACTIONS.delete }];

type SessionRowProps = { session: Session; onOpen: (id: string) => void };

/** A swipe, a long press and a screen reader's action all lead to the same confirmation. */
export const SessionRow = memo(function SessionRow({ session, onOpen }: SessionRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);

  async function askToDelete(): Promise<void> {
    if (!(await confirmAndDelete(session))) swipeable.current?.close();
  }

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
      // In a browser, a swipe with the mouse ends in a click on the row.
      onSwipeableOpenStartDrag={spendContact}
      onSwipeableWillOpen={askToDelete}
      childrenContainerStyle={styles.opaque}
    >
      <Touchable
        label={PROGRESS.describeRow(session)}
        accessibilityHint={PROGRESS.rowHint}
        accessibilityActions={DELETE_ACTION}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && askToDelete()}
        onPress={() => onOpen(session.id)}
        onLongPress={askToDelete}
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
        {PROGRESS.details(session).map(({ name, value }) => (
          <View key={name} style={styles.line}>
            <AppText variant="note" color="inkSoft">
              {keepFiguresWhole(name)}
            </AppText>
            <AppText variant="figureSmall" color="inkSoft">
              {value}
            </AppText>
          </View>
        ))}
      </Touchable>
    </ReanimatedSwipeable>
  );
});
