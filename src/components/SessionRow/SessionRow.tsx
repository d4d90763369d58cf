import { memo, type ReactElement, useRef } from 'react';
import { ActivityIndicator, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ACTIONS, formatDateTime, formatHz, keepFiguresWhole, PROGRESS } from '../../content';
import { spendContact } from '../../device';
import { confirmAndDelete, useChangesStore } from '../../stores';
import { SIZE, useTheme } from '../../theme';
import type { Session } from '../../types';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './SessionRow.styles';
import { useSidewaysWatch } from './useSidewaysWatch';

const DELETE_ACTION = [{ name: 'delete', label: ACTIONS.delete }];

/** Swipeable looks only at sideways movement. By this much of it, a steeper drag has begun to scroll the list. */
const SWIPE_FROM = 30;

type SessionRowProps = { session: Session; onOpen: (id: string) => void };

/** A swipe, a long press and a screen reader's action all lead to the same confirmation. */
export const SessionRow = memo(function SessionRow({ session, onOpen }: SessionRowProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const sidewaysWatch = useSidewaysWatch();
  const { colors } = useTheme();
  const deleting = useChangesStore((state) => state.deletingIds.includes(session.id));
  const caveat = PROGRESS.caveat(session);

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
      dragOffsetFromLeftEdge={SWIPE_FROM}
      dragOffsetFromRightEdge={SWIPE_FROM}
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
        aria-busy={deleting}
        style={styles.row}
        {...sidewaysWatch}
      >
        <View style={styles.words}>
          <View style={styles.headline}>
            <AppText>{formatDateTime(session.createdAt)}</AppText>
            <AppText variant={caveat ? 'prose' : 'control'} color={caveat ? 'inkSoft' : 'ink'}>
              <AppText variant="note" color="inkSoft">{`${PROGRESS.median} `}</AppText>
              {formatHz(session.medianHz)}
            </AppText>
          </View>
          <View style={styles.details}>
            {PROGRESS.details(session).map((detail) => (
              <AppText key={detail} variant="note" color="inkSoft">
                {keepFiguresWhole(detail)}
              </AppText>
            ))}
            {caveat && (
              <AppText variant="note" style={styles.caveat}>
                {caveat}
              </AppText>
            )}
          </View>
        </View>
        {deleting ? (
          <ActivityIndicator aria-hidden color={colors.inkSoft} size={SIZE.iconSmall} />
        ) : (
          <Icon name="right" color="inkSoft" size={SIZE.iconSmall} />
        )}
      </Touchable>
    </ReanimatedSwipeable>
  );
});
