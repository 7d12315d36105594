import { hasSource } from '@/models/regions/pack-info';
import { createOfflineGeocoder, type OfflineGeocoder } from '@/services/addresses/offline-geocoder';
import { createRegionLookup } from '@/services/regions/region-lookup';

import { openPack } from '../../packs/open-pack';

export interface PackGeocoder {
  geocoder: OfflineGeocoder;
  /** The SQL calls to all packs so far. */
  getCallCount(): number;
}

/** Returns the app's offline geocoder over pack files or results of `buildPack`. */
export async function openGeocoder(sources: (string | Buffer)[]): Promise<PackGeocoder> {
  const packs = await Promise.all(sources.map((source) => openPack(source)));
  const getAllPacks = async () => packs;
  const getOpenPacks = async () => packs.filter(({ info }) => hasSource(info, 'osm'));
  return {
    geocoder: createOfflineGeocoder({ ...createRegionLookup(getAllPacks), getOpenPacks }),
    getCallCount: () => packs.reduce((sum, { database }) => sum + database.getCallCount(), 0),
  };
}
