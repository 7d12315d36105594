import type { StoreApi } from 'zustand/vanilla';

import type { SettingsStorage } from '@/api/device';
import { createPersistedStore } from '@/stores/create-persisted-store';

interface OperationPreferences {
  /** When false, track points are stored without a speed. */
  isSpeedLoggingEnabled: boolean;
  hasSeenConsentNote: boolean;
  /** Most recent first. */
  recentCallSigns: string[];
}

export type PreferenceStore = StoreApi<OperationPreferences>;

export function createPreferenceStore(storage: SettingsStorage): PreferenceStore {
  return createPersistedStore<OperationPreferences>(storage, 'operation-preferences', {
    isSpeedLoggingEnabled: true,
    hasSeenConsentNote: false,
    recentCallSigns: [],
  });
}
