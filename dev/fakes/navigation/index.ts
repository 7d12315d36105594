import type { NavigationDependencies } from '@/api/navigation/dependencies';

import type { FakeContext } from '../fake-context';

export type NavigationFakes = NavigationDependencies;

export function createNavigationFakes(context: FakeContext): NavigationFakes {
  return {};
}
