import type { SharedDependencies } from '@/api/dependencies';
import type { RegionDependencies } from '@/api/regions/dependencies';

export function createRegionAdapters(shared: SharedDependencies): RegionDependencies {
  return {};
}
