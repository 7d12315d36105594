import { type Coordinates, getDistanceMeters } from '@/models/maps/coordinates';

export const POI_KINDS = ['transit', 'park', 'parking', 'fuel', 'hospital'] as const;
export type PoiKind = (typeof POI_KINDS)[number];

export interface Poi extends Coordinates {
  kind: PoiKind;
  /** Empty for an unnamed POI. */
  name: string;
  /** The lines of a stop or the address of another POI; may be empty. */
  detail: string;
}

export interface NearbyPoi extends Poi {
  distanceMeters: number;
}

export const POI_SEARCH_RADIUS_METERS: Record<PoiKind, number> = {
  transit: 1000,
  park: 2000,
  parking: 1000,
  fuel: 5000,
  hospital: 15_000,
};

const MAX_NEARBY_POI_COUNT = 10;
const DUPLICATE_RADIUS_METERS = 300;

/** Returns the nearest POIs within the radius of their kind. Of namesakes close together, the nearest stands for all. */
export function rankNearbyPois(pois: readonly Poi[], center: Coordinates): NearbyPoi[] {
  const candidates = pois
    .map((poi) => ({ poi, distanceMeters: getDistanceMeters(center, poi) }))
    .filter(({ poi, distanceMeters }) => distanceMeters <= POI_SEARCH_RADIUS_METERS[poi.kind])
    .sort((first, second) => first.distanceMeters - second.distanceMeters);
  const ranked: NearbyPoi[] = [];
  for (const { poi, distanceMeters } of candidates) {
    if (ranked.length === MAX_NEARBY_POI_COUNT) {
      break;
    }
    if (!ranked.some((other) => other.name === poi.name && getDistanceMeters(other, poi) < DUPLICATE_RADIUS_METERS)) {
      ranked.push({ ...poi, distanceMeters });
    }
  }
  return ranked;
}
