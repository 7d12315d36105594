import type { MapView } from '@/api/maps/map-view';
import type { Poi, PoiKind } from '@/models/maps/poi';

export interface PoiSource {
  findNearbyPois(lat: number, lng: number, kind: PoiKind): Promise<Poi[]>;
}

export interface MapDependencies {
  /** Adds to the POIs of the packs. Null where no provider is configured. */
  onlinePoiSource: PoiSource | null;
}

export interface MapViewDependencies {
  MapView: MapView;
}
