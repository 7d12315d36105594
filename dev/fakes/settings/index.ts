import type { SettingsDependencies } from '@/api/settings/dependencies';

import type { FakeContext } from '../fake-context';

export type SettingsFakes = SettingsDependencies;

export function createSettingsFakes(context: FakeContext): SettingsFakes {
  return {};
}
