import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SettingsStorage } from '@/api/device';

/**
 * Creates a store for settings that survive a restart. `storage` is not encrypted: keep personal data out of it.
 * A `name` that ends in "-preferences" is part of a backup.
 */
export function createPersistedStore<State extends object>(
  storage: SettingsStorage,
  name: string,
  defaults: State,
): StoreApi<State> {
  return createStore(persist(() => defaults, { name, storage: createJSONStorage(() => storage) }));
}
