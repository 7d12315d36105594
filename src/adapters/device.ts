import { reloadAppAsync } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import type { AppLifecycle, Clipboard, Clock, Haptics, Links, RandomSource, SettingsStorage } from '@/api/device';

export const clock: Clock = { getNow: () => new Date() };

export const random: RandomSource = {
  createId: randomUUID,
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};

export function createSettingsStorage(): SettingsStorage {
  const storage = createMMKV({ id: 'settings' });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
    getKeys: () => storage.getAllKeys(),
    clear: () => storage.clearAll(),
  };
}

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    // iOS is "inactive" under system dialogs such as Face ID; the user has not left the app then.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
  restartApp: () => reloadAppAsync(),
};

export const links: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};

const HAPTIC_PATTERNS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const haptics: Haptics = { playFeedback: (kind) => void HAPTIC_PATTERNS[kind]() };

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
