import { clearData } from '@rnmapbox/maps';

import type { MapDependencies } from '@/api/maps/dependencies';
import { env } from '@/lib/env';

export function createMapAdapters(): MapDependencies {
  return {
    // The app names no POI provider, so a release finds POIs in packs only.
    onlinePoiSource: null,
    mapCache: {
      async clear() {
        // Without a token, the SDK never starts and has no cache.
        if (env.mapboxAccessToken !== undefined) {
          await clearData();
        }
      },
    },
  };
}
