import { createMapboxView } from '@/adapters/maps/mapbox-view';
import type { MapViewDependencies } from '@/api/maps/dependencies';
import { env } from '@/lib/env';

export function createMapViewAdapters(): MapViewDependencies {
  return { MapView: createMapboxView(env.mapboxAccessToken) };
}
