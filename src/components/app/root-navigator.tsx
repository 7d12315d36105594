import { OverlayProvider } from '@gluestack-ui/core/overlay/creator';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-app';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { ToastHost } from './toast-host';

export function RootNavigator() {
  const colors = useThemeColors();
  const status = useStore(useServices().startup.store, (state) => state.status);

  useEffect(() => {
    if (status !== 'opening') {
      hideSplashScreen();
    }
  }, [status]);

  return (
    <>
      <StatusBar style="auto" />
      <OverlayProvider>
        {status === 'ready' ? (
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.screen } }} />
        ) : null}
      </OverlayProvider>
      <ToastHost />
    </>
  );
}
