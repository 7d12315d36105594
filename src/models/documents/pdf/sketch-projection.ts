import {
  type Bounds,
  type Coordinates,
  getDistanceMeters,
  getEnclosingBounds,
  offsetCoordinates,
} from '@/models/maps/coordinates';

import type { SketchFeature } from './blocks';
import { BODY_LEFT, BODY_WIDTH, type Point } from './page';

export const SKETCH_HEIGHT = 360;
const SKETCH_PADDING = 38;
const MIN_EXTENT_METERS = 160;

export interface Projection {
  pointsPerMeter: number;
  /** The ground that the sketch's frame covers. */
  bounds: Bounds;
  projectPoint(coordinates: Coordinates): Point;
}

/** Fits `features` into the frame. North is up, and both axes have the same scale. */
export function createProjection(features: SketchFeature[]): Projection {
  const { south, west, north, east } = getEnclosingBounds(features.flatMap((feature) => feature.points));
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const metersPerLat = getDistanceMeters(center, { ...center, lat: center.lat + 0.01 }) * 100;
  const metersPerLng = getDistanceMeters(center, { ...center, lng: center.lng + 0.01 }) * 100;
  const pointsPerMeter = Math.min(
    (BODY_WIDTH - 2 * SKETCH_PADDING) / Math.max(MIN_EXTENT_METERS, (east - west) * metersPerLng),
    (SKETCH_HEIGHT - 2 * SKETCH_PADDING) / Math.max(MIN_EXTENT_METERS, (north - south) * metersPerLat),
  );
  const getCorner = (sign: number) =>
    offsetCoordinates(center, (sign * BODY_WIDTH) / 2 / pointsPerMeter, (sign * SKETCH_HEIGHT) / 2 / pointsPerMeter);
  return {
    pointsPerMeter,
    bounds: getEnclosingBounds([getCorner(-1), getCorner(1)]),
    projectPoint: ({ lat, lng }) => ({
      x: BODY_LEFT + BODY_WIDTH / 2 + (lng - center.lng) * metersPerLng * pointsPerMeter,
      y: SKETCH_HEIGHT / 2 - (lat - center.lat) * metersPerLat * pointsPerMeter,
    }),
  };
}
