import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RANGE_SHEET } from '../../content';
import { onDismissKey } from '../../device';
import { setRangeSheetOpen } from '../../stores';
import { SIZE } from '../../theme';
import { RangeEditor } from '../RangeEditor';
import { useStyles } from './RangeSheet.styles';

// The library's own parts call themselves sliders and buttons. Ours are silent, since the editor has a Close button.
function Scrim(props: BottomSheetBackdropProps): ReactElement {
  const { scrim } = useStyles();
  return (
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, scrim]}
        accessible={false}
        accessibilityRole="none"
      />
    </View>
  );
}

function Handle(): ReactElement {
  return <View style={useStyles().handle} />;
}

/** Mounted only while open, so every opening starts from the stored range. */
export function RangeSheet(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const close = useCallback(() => sheet.current?.close(), []);
  useEffect(() => onDismissKey(close), [close]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={RANGE_SHEET.title}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        topInset={insets.top + SIZE.touch}
        backdropComponent={Scrim}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
        onClose={() => setRangeSheetOpen(false)}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
          <RangeEditor onClose={close} />
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}
