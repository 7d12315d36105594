import type { StoreApi } from 'zustand/vanilla';

import type { BaseMap } from '@/models/maps/base-tile';
import { type CameraPosition, DISTRICT_ZOOM, GERMANY_CAMERA } from '@/models/maps/camera';
import type { Coordinates } from '@/models/maps/coordinates';
import { createMapShape, type MapShape } from '@/models/maps/map-shape';
import type { Poi, PoiKind } from '@/models/maps/poi';
import type { TileWindow } from '@/models/maps/tile-window';
import { deleteShape, findPermanentMarkers, saveShape } from '@/repositories/maps/shapes';
import { findTownCenter, loadBaseMap } from '@/services/maps/base-map';
import { findPackPois, type PackPois } from '@/services/maps/nearby-pois';
import { type OnlineResult, runOnlineLookup } from '@/services/online-lookup';
import type { RegionServices } from '@/services/regions';
import type { ServiceContext } from '@/services/service-context';
import { createPersistedStore } from '@/stores/create-persisted-store';

export interface LayerSettings {
  isSatellite: boolean;
  showsHouseNumbers: boolean;
  showsKilometreMarkers: boolean;
  showsPrecincts: boolean;
}

/** A marker without an id is new. */
export type MarkerInput = Pick<MapShape, 'label' | 'color' | 'points'> & Partial<Pick<MapShape, 'id'>>;

export interface MapServices {
  layerStore: StoreApi<LayerSettings>;
  loadBaseMap(tileWindow: TileWindow): Promise<BaseMap>;
  /** Returns the camera for a map without a position: the first region's town centre, or else all of Germany. */
  getDefaultCamera(): Promise<CameraPosition>;
  findPackPois(center: Coordinates, kind: PoiKind): Promise<PackPois>;
  findOnlinePois(center: Coordinates, kind: PoiKind): Promise<OnlineResult<Poi[]>>;
  getMarkers(): Promise<MapShape[]>;
  saveMarker(input: MarkerInput): Promise<void>;
  deleteMarker(id: string): Promise<void>;
}

export function createMapServices(context: ServiceContext & { regions: RegionServices }): MapServices {
  const { database, regions, onlinePoiSource, random, clock } = context;
  return {
    layerStore: createPersistedStore<LayerSettings>(context.settingsStorage, 'map-preferences', {
      isSatellite: false,
      showsHouseNumbers: true,
      showsKilometreMarkers: true,
      showsPrecincts: true,
    }),
    loadBaseMap: async (tileWindow) => loadBaseMap(await regions.getOpenPacks(), tileWindow),
    async getDefaultCamera() {
      const [pack] = await regions.getOpenPacks();
      const center = pack && (await findTownCenter(pack));
      return center ? { center, zoom: DISTRICT_ZOOM } : GERMANY_CAMERA;
    },
    findPackPois: async (center, kind) => findPackPois(await regions.getOpenPacks(), center, kind),
    findOnlinePois: ({ lat, lng }, kind) =>
      runOnlineLookup(async () => onlinePoiSource?.findNearbyPois(lat, lng, kind) ?? []),
    getMarkers: () => findPermanentMarkers(database),
    async saveMarker({ id = random.createId(), label, color, points }) {
      const createdAt = clock.getNow().toISOString();
      await saveShape(database, createMapShape({ id, kind: 'marker', label, color, points, createdAt }));
    },
    deleteMarker: (id) => deleteShape(database, id),
  };
}
