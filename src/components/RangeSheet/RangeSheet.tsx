import BottomSheet, { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NOTICES, RANGE_SHEET } from '../../content';
import { onDismissKey, UNTOUCHABLE, usePressGuard } from '../../device';
import { removeRangeSheet, setRangeSheetOpen, useNoticeStore } from '../../stores';
import { GAP, SIZE } from '../../theme';
import { RangeEditor } from '../RangeEditor';
import { useStyles } from './RangeSheet.styles';

const SLIDE = { duration: 220 };

const close = (): void => setRangeSheetOpen(false);
const doneFailed = (): boolean => useNoticeStore.getState().notices.includes(NOTICES.rangeNotSaved);

// The library's handle and backdrop call themselves a slider and a button. Ours are silent: the editor has Close.
function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Mounted anew for each opening, so that it starts from the stored range. Once closed, it slides away untouchable. */
export function RangeSheet({ open, roomAbove }: { open: boolean; roomAbove: number }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const content = useRef<BottomSheetScrollViewMethods>(null);
  const position = useSharedValue(-1);
  const scrimFade = useAnimatedStyle(() => ({ opacity: 1 + position.get() }));
  const scrimPress = usePressGuard({ onPress: close });

  useEffect(() => {
    if (open) return onDismissKey(close);
    sheet.current?.close();
    // The library skips `onClose` when a slide is cut short, which would leave the sheet on screen.
    const timer = setTimeout(removeRangeSheet, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [open]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={RANGE_SHEET.title}
      onAccessibilityEscape={close}
      collapsable={false}
      style={StyleSheet.absoluteFill}
      {...(!open && UNTOUCHABLE)}
    >
      <Animated.View style={[styles.scrim, scrimFade]} />
      {/* Not inside the scrim: iOS sends no touch into a view that has faded out. */}
      <Pressable
        testID="sheet-scrim"
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        {...scrimPress}
      />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + Math.max(SIZE.touch, roomAbove + GAP.xs)}
        animatedIndex={position}
        animationConfigs={SLIDE}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
        onAnimate={(_from, to) => to === -1 && close()}
        onClose={close}
      >
        <BottomSheetScrollView
          ref={content}
          // On a small screen, a failure's toast shortens the sheet. Done has to stay in view.
          onLayout={() => doneFailed() && content.current?.scrollToEnd({ animated: false })}
          contentContainerStyle={{ paddingBottom: insets.bottom }}
        >
          <RangeEditor open={open} onClose={close} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
