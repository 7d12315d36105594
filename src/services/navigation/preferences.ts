import type { StoreApi } from 'zustand/vanilla';

import type { SettingsStorage } from '@/api/device';
import { createPersistedStore } from '@/stores/create-persisted-store';

export interface NavigationPreferences {
  isVoiceMuted: boolean;
  /** Keeps addresses and street names off the lock screen and the watch. */
  isAddressHidden: boolean;
}

export type PreferenceStore = StoreApi<NavigationPreferences>;

export function createPreferenceStore(storage: SettingsStorage): PreferenceStore {
  return createPersistedStore<NavigationPreferences>(storage, 'navigation-preferences', {
    isVoiceMuted: false,
    isAddressHidden: false,
  });
}
