import type { SharedDependencies } from '@/api/dependencies';
import type { MapDependencies } from '@/api/maps/dependencies';

export function createMapAdapters(shared: SharedDependencies): MapDependencies {
  return {};
}
