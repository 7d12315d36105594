import type { SettingsStorage } from '@/api/device';

/** The user's choices have keys with this ending. Other keys describe one phone, and stay on it. */
function isPortableKey(key: string): boolean {
  return key.endsWith('-preferences');
}

export function readPortableSettings(storage: SettingsStorage): Record<string, string> {
  const keys = storage.getKeys().filter(isPortableKey);
  return Object.fromEntries(keys.map((key) => [key, storage.getItem(key) ?? '']));
}

export function writePortableSettings(storage: SettingsStorage, settings: Record<string, string>): void {
  for (const key of Object.keys(settings).filter(isPortableKey)) {
    storage.setItem(key, settings[key]);
  }
}
