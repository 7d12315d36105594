import type { OpenPack } from '@/api/regions/open-pack';
import { type Coordinates, doBoundsOverlap, getBoundsAround, isInsideBounds } from '@/models/maps/coordinates';
import { type NearbyPoi, POI_SEARCH_RADIUS_METERS, type PoiKind, rankNearbyPois } from '@/models/maps/poi';
import { findPois } from '@/repositories/maps/pack-map';

export interface PackPois {
  pois: NearbyPoi[];
  /** False where an empty list means missing data, not that nothing is nearby. */
  isCovered: boolean;
}

export async function findPackPois(packs: OpenPack[], center: Coordinates, kind: PoiKind): Promise<PackPois> {
  const bounds = getBoundsAround(center, POI_SEARCH_RADIUS_METERS[kind]);
  const nearbyPacks = packs.filter(({ info }) => doBoundsOverlap(info.bounds, bounds));
  const poiLists = await Promise.all(nearbyPacks.map(({ database }) => findPois(database, kind, bounds)));
  return {
    pois: rankNearbyPois(poiLists.flat(), center),
    isCovered: packs.some(({ info }) => isInsideBounds(center, info.bounds)),
  };
}
