import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Dependencies } from '@/api/dependencies';
import { AppContext } from '@/hooks/use-app';
import { DarkThemeContext } from '@/hooks/use-theme-colors';
import { i18n } from '@/lib/i18n';
import type { Services } from '@/services/create-services';
import { createToastStore } from '@/stores/toast-store';

// Queries read the device: they run without a connection, and a write, not time, makes them stale.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 60_000 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

interface AppProvidersProps {
  dependencies: Dependencies;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ dependencies, services, children }: AppProvidersProps) {
  const isDarkTheme = useColorScheme() === 'dark';
  const [queryClient] = useState(createQueryClient);
  const [appContext] = useState(() => ({ dependencies, services, toastStore: createToastStore() }));

  useEffect(() => services.dataChanges.subscribe(() => void queryClient.invalidateQueries()), [services, queryClient]);
  // Pauses polling in the background, where tracking keeps the app running.
  useEffect(
    () => dependencies.appLifecycle.subscribe((isInForeground) => focusManager.setFocused(isInForeground)),
    [dependencies],
  );

  return (
    <AppContext value={appContext}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <DarkThemeContext value={isDarkTheme}>{children}</DarkThemeContext>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
}
