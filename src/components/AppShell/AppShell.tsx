import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOverlayStore } from '../../stores';
import { ConfirmDialog } from '../ConfirmDialog';
import { NoticeToasts } from '../NoticeToasts';
import { RangeSheet } from '../RangeSheet';
import { useStyles } from './AppShell.styles';

/** A phone-shaped column for the screens, with the sheet, the dialog and the toasts over them. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const sheetOpen = useOverlayStore((state) => state.rangeSheetOpen);
  // `inert` keeps a browser's Tab key inside the sheet. React Native's types lack it.
  const behindSheet = { 'aria-hidden': sheetOpen, inert: sheetOpen };

  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <View style={styles.screens} {...behindSheet}>
          {children}
        </View>
        {sheetOpen && <RangeSheet />}
      </View>
      <ConfirmDialog />
      <NoticeToasts />
    </View>
  );
}
