import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/lib/berlin-time';
import type { Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';
import type { BackgroundService, ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

/** Long enough for the camera, a picker or the share sheet, which put the app in the background on Android. */
const LOCK_DELAY_MS = MINUTE_MS;

interface LockState {
  /** Whether the device has a passcode; null until it has answered. */
  isAvailable: boolean | null;
  isAuthenticated: boolean;
}

export interface AppLockService extends BackgroundService {
  store: StoreApi<LockState>;
  preferences: StoreApi<{ isEnabled: boolean }>;
  unlockApp(): Promise<void>;
  /** Takes effect only after the user has authenticated. */
  setEnabled(isEnabled: boolean): Promise<void>;
}

export function createAppLockService(context: ServiceContext): AppLockService {
  const { appLifecycle, appSwitcher, clock, deviceAuthentication } = context;
  const store = createStore<LockState>(() => ({ isAvailable: null, isAuthenticated: false }));
  const preferences = createPersistedStore(context.settingsStorage, 'app-lock', { isEnabled: true });
  let backgroundSinceMs: number | null = null;
  let unsubscribe: Unsubscribe | undefined;

  async function enterForeground(): Promise<void> {
    const absenceMs = backgroundSinceMs === null ? 0 : clock.getNow().getTime() - backgroundSinceMs;
    backgroundSinceMs = null;
    // A clock that was set back must not extend the delay.
    if (absenceMs < 0 || absenceMs > LOCK_DELAY_MS) {
      store.setState({ isAuthenticated: false });
    }
    store.setState({ isAvailable: await deviceAuthentication.isAvailable() });
    await appSwitcher.hideContent();
  }

  async function handleLifecycleChange(isInForeground: boolean): Promise<void> {
    if (isInForeground) {
      await enterForeground();
    } else {
      backgroundSinceMs = clock.getNow().getTime();
    }
  }

  async function authenticateUser(): Promise<boolean> {
    const isAuthenticated = await deviceAuthentication.authenticate(t('settings.lock.prompt'));
    if (isAuthenticated) {
      // Android's passcode screen is another activity; the time spent there is no absence.
      backgroundSinceMs = null;
      store.setState({ isAuthenticated });
    }
    return isAuthenticated;
  }

  return {
    store,
    preferences,
    async start() {
      unsubscribe = appLifecycle.subscribe(handleLifecycleChange);
      await handleLifecycleChange(appLifecycle.isInForeground());
    },
    stop: () => unsubscribe?.(),
    async unlockApp() {
      await authenticateUser();
    },
    async setEnabled(isEnabled) {
      if (await authenticateUser()) {
        preferences.setState({ isEnabled });
      }
    },
  };
}
