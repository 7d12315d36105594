import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { OverlayHost } from '@/components/common/overlay';
import { RetentionPrompt } from '@/components/settings/retention-prompt';
import { useLockStatus } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-app';
import { useIsDarkTheme, useThemeColors } from '@/hooks/use-theme-colors';

import { LockScreen } from './lock-screen';
import { RecoveryScreen } from './recovery-screen';
import { ToastHost } from './toast-host';

// A class name on a view around the whole app stops native scroll views from panning.
const styles = StyleSheet.create({ content: { flex: 1, zIndex: 0 } });

// Since iOS 26, a swipe to the right anywhere goes back by default, which would compete with maps and sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// The theme colours the navigators' own views, which show during transitions.
function ScreenStack() {
  const isDarkTheme = useIsDarkTheme();
  const colors = useThemeColors();
  const theme = { ...DefaultTheme, dark: isDarkTheme, colors: { ...DefaultTheme.colors, background: colors.screen } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </ThemeProvider>
  );
}

export function RootNavigator() {
  const status = useStore(useServices().startup.store, (state) => state.status);
  const lockStatus = useLockStatus();
  const isCovered = status === 'ready' && lockStatus !== 'unlocked';

  useEffect(() => {
    if (status !== 'opening') {
      hideSplashScreen();
    }
  }, [status]);

  if (status === 'opening') {
    return null;
  }

  // The screens stay mounted under the lock, so that typed text and a running recording survive it.
  return (
    <>
      <StatusBar style="auto" />
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        <OverlayHost>
          {status === 'ready' ? (
            <>
              <ScreenStack />
              <RetentionPrompt />
            </>
          ) : (
            <RecoveryScreen failure={status} />
          )}
        </OverlayHost>
        <ToastHost />
      </View>
      {isCovered ? (
        <View className="absolute top-0 right-0 bottom-0 left-0 bg-screen">
          <StatusBar style="auto" />
          {lockStatus === 'locked' ? <LockScreen /> : null}
        </View>
      ) : null}
    </>
  );
}
