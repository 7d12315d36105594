import type { MapView } from '@/api/maps/map-view';
import type { Poi, PoiKind } from '@/models/maps/poi';

interface PoiSource {
  findNearbyPois(lat: number, lng: number, kind: PoiKind): Promise<Poi[]>;
}

/** The tiles that the map SDK keeps, which reveal the areas that the user has viewed. */
interface MapCache {
  clear(): Promise<void>;
}

export interface MapDependencies {
  mapCache: MapCache;
  /** Adds to the POIs of the packs. Null where no provider is configured. */
  onlinePoiSource: PoiSource | null;
}

export interface MapViewDependencies {
  MapView: MapView;
}
