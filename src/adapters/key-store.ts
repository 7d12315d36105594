import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from '@/api/database';

const ITEM_NAME = 'database-key';

// Tracking writes while the phone is locked, so the key needs neither an unlocked phone nor authentication.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keyStore: KeyStore = {
  getKey: () => SecureStore.getItemAsync(ITEM_NAME, OPTIONS),
  setKey: (key) => SecureStore.setItemAsync(ITEM_NAME, key, OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, OPTIONS),
};
