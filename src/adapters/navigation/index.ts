import type { SharedDependencies } from '@/api/dependencies';
import type { NavigationDependencies } from '@/api/navigation/dependencies';

export function createNavigationAdapters(shared: SharedDependencies): NavigationDependencies {
  return {};
}
