import type { MapViewDependencies } from '@/api/maps/dependencies';

export function createMapViewAdapters(): MapViewDependencies {
  return {};
}
