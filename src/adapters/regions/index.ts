import type { SharedDependencies } from '@/api/dependencies';
import type { RegionDependencies } from '@/api/regions/dependencies';
import { env } from '@/lib/env';

import { createPackHost } from './pack-host';
import { createPackOpener } from './pack-opener';
import { realtimeSource } from './realtime-source';

export function createRegionAdapters({ fileStore }: SharedDependencies): RegionDependencies {
  return {
    packOpener: createPackOpener(fileStore),
    packHost: env.regionPackUrl ? createPackHost(env.regionPackUrl, fileStore) : null,
    realtimeSource,
  };
}
