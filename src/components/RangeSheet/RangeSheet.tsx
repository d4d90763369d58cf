import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RANGE_SHEET } from '../../content';
import { onDismissKey } from '../../device';
import { setRangeSheetOpen } from '../../stores';
import { GAP, SIZE } from '../../theme';
import { RangeEditor } from '../RangeEditor';
import { useStyles } from './RangeSheet.styles';

const SLIDE = { duration: 220 };

const unmount = (): void => setRangeSheetOpen(false);

// The library's handle and backdrop call themselves a slider and a button. Ours are silent: the editor has Close.
function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Mounted only while open, so every opening starts from the stored range. */
export function RangeSheet({ roomAbove }: { roomAbove: number }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const position = useSharedValue(-1);
  const scrimFade = useAnimatedStyle(() => ({ opacity: 1 + position.get() }));
  const [closing, setClosing] = useState(false);
  const close = useCallback(() => setClosing(true), []);

  useEffect(() => onDismissKey(close), [close]);
  useEffect(() => {
    if (!closing) return;
    sheet.current?.close();
    // The library skips `onClose` when a slide is cut short, which would leave the app locked under the scrim.
    const timer = setTimeout(unmount, SLIDE.duration);
    return () => clearTimeout(timer);
  }, [closing]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={RANGE_SHEET.title}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        style={[styles.scrim, scrimFade]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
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
        onClose={unmount}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <RangeEditor onClose={close} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
