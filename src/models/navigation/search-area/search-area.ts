import { type Coordinates, getBoundsAround, offsetCoordinates } from '@/models/maps/coordinates';

import { getStraightLineMeters, type ReachQuery } from './find-reach';
import { createRaster, fillRings, type MultiPolygon, type Raster } from './raster';
import { OFF_ROAD_METERS } from './reach-mask';

/** A named street with a position on it, for naming sectors. */
export interface StreetSample extends Coordinates {
  name: string;
  /** The street's length, weighted by its importance. */
  weight: number;
}

/** The estimate of where a person can be by now. */
export interface SearchArea {
  query: ReachQuery;
  /** "circle" is the straight-line estimate without a region pack. */
  basis: 'network' | 'circle';
  polygons: MultiPolygon;
  /** The straight-line distance from the centre to the farthest point. */
  radiusMeters: number;
  /** True if the area touches the border of the pack and may extend beyond it. */
  isClipped: boolean;
  raster: Raster;
  mask: Uint8Array;
  listStreets(): StreetSample[];
}

const CIRCLE_POINT_COUNT = 90;

export function createCircleArea(query: ReachQuery): SearchArea {
  const radiusMeters = Math.max(OFF_ROAD_METERS, getStraightLineMeters(query));
  const ring = Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const radians = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return offsetCoordinates(query.center, radiusMeters * Math.cos(radians), radiusMeters * Math.sin(radians));
  });
  const raster = createRaster(getBoundsAround(query.center, radiusMeters), 0);
  const mask = new Uint8Array(raster.width * raster.height);
  fillRings(raster, mask, [ring]);
  return {
    query,
    basis: 'circle',
    polygons: [[ring]],
    radiusMeters,
    isClipped: false,
    raster,
    mask,
    listStreets: () => [],
  };
}
