import type { MapDependencies } from '@/api/maps/dependencies';

/** The app names no POI provider, so a release finds POIs in packs only. */
export function createMapAdapters(): MapDependencies {
  return { onlinePoiSource: null };
}
