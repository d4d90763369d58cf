import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppShell } from './src/components';
import { fetchUnusedFonts } from './src/device';
import { RootNavigation } from './src/navigation';
import { connectStores, usePermissionStore, usePreferencesStore, useStorageIsSlow } from './src/stores';
import { FONT_FILES, ThemeProvider } from './src/theme';

void SplashScreen.preventAutoHideAsync();

export default function App(): ReactElement | null {
  useEffect(() => connectStores(), []);

  // Waiting for these spares a flash of the wrong font, the wrong range or a needless permission gate.
  const [fontsReady, fontError] = useFonts(FONT_FILES);
  const settingsTried = usePreferencesStore((state) => state.status !== 'loading');
  const storageIsSlow = useStorageIsSlow();
  const permissionKnown = usePermissionStore((state) => state.permission !== null);
  const ready = (fontsReady || fontError !== null) && (settingsTried || storageIsSlow) && permissionKnown;

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    fetchUnusedFonts();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <AppShell>
            <RootNavigation />
          </AppShell>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
