import type { SharedDependencies } from '@/api/dependencies';
import type { SettingsDependencies } from '@/api/settings/dependencies';

export function createSettingsAdapters(shared: SharedDependencies): SettingsDependencies {
  return {};
}
