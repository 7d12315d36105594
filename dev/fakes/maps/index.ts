import type { StoreApi } from 'zustand/vanilla';

import type { MapDependencies } from '@/api/maps/dependencies';
import { offsetCoordinates } from '@/models/maps/coordinates';
import { POI_SEARCH_RADIUS_METERS, type PoiKind } from '@/models/maps/poi';
import type { TileStatus } from '@/models/maps/tile-status';
import { createPersistedStore } from '@/stores/create-persisted-store';

import { simulateRequest } from '../conditions';
import type { FakeContext } from '../fake-context';

/** The stand-in maps have no tiles, so the best that a valid token gives is the pack's map. */
export const TILE_STATUS_BY_TOKEN = {
  valid: 'tilesFailed',
  refused: 'styleFailed',
  missing: 'tokenMissing',
} satisfies Record<string, TileStatus>;

export type MapToken = keyof typeof TILE_STATUS_BY_TOKEN;

export interface MapFakes extends MapDependencies {
  mapConditions: StoreApi<{ token: MapToken }>;
}

const ONLINE_POI_NAMES: Record<PoiKind, string> = {
  transit: 'Rathaus',
  park: 'Bürgerpark',
  parking: 'Parkhaus Zentrum',
  fuel: 'Tankstelle am Ring',
  hospital: 'Kreiskrankenhaus',
};

export function createMapFakes({ conditions, deviceStorage }: FakeContext): MapFakes {
  return {
    mapConditions: createPersistedStore<{ token: MapToken }>(deviceStorage, 'map-conditions', { token: 'valid' }),
    mapCache: { clear: async () => undefined },
    onlinePoiSource: {
      async findNearbyPois(lat, lng, kind) {
        await simulateRequest(conditions);
        const point = offsetCoordinates({ lat, lng }, 0, POI_SEARCH_RADIUS_METERS[kind] * 0.9);
        return [{ kind, name: ONLINE_POI_NAMES[kind], detail: '', ...point }];
      },
    },
  };
}
