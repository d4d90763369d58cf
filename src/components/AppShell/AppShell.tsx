import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmPageExit, useSwapStore } from '../../device';
import { useChangesStore, useOverlayStore, useReadingStore } from '../../stores';
import { ConfirmDialog } from '../ConfirmDialog';
import { NoticeToasts } from '../NoticeToasts';
import { RangeSheet } from '../RangeSheet';
import { useStyles } from './AppShell.styles';

/** A phone-shaped column for the screens, with the sheet, the dialog and the toasts over them. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const sheetOpen = useOverlayStore((state) => state.rangeSheetOpen);
  const sheetKey = useOverlayStore((state) => state.rangeSheetKey);
  const settling = useSwapStore((state) => state.settling);
  // Everything moves down to leave room for a toast that stays.
  const [lastingHeight, setLastingHeight] = useState(0);
  // `inert` keeps a browser's Tab key inside the sheet. React Native's types lack it.
  const behindSheet = { 'aria-hidden': sheetOpen, inert: sheetOpen };

  const resultShown = useReadingStore((state) => state.result !== null);
  const unsaved = useChangesStore((state) => resultShown || state.saves.size > 0);
  useEffect(() => (unsaved ? confirmPageExit() : undefined), [unsaved]);

  return (
    <View style={styles.window}>
      <View style={styles.column}>
        {/* Fabric would flatten this View until it is hidden, and then re-parent the navigator. */}
        <View collapsable={false} style={[styles.screens, { marginTop: lastingHeight }]} {...behindSheet}>
          {children}
        </View>
        {sheetKey !== null && <RangeSheet key={sheetKey} open={sheetOpen} roomAbove={lastingHeight} />}
        {/* Takes the tap that was meant for what the app has just replaced. */}
        {settling && <View testID="touch-shield" collapsable={false} style={StyleSheet.absoluteFill} />}
      </View>
      <ConfirmDialog />
      <NoticeToasts onLastingHeight={setLastingHeight} />
    </View>
  );
}
