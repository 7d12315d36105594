import simplify from 'simplify-js';

import { type Bounds, getEnclosingBounds, METERS_PER_DEGREE } from '@/models/maps/coordinates';
import { fromLngLat, type LngLat } from '@/models/maps/geometry-encoding';

const getMetersPerLngDegree = (lat: number) => METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);

export function getPathBounds(path: readonly LngLat[]): Bounds {
  return getEnclosingBounds(path.map(fromLngLat));
}

export function getPathCenter(path: readonly LngLat[]): LngLat {
  const { south, west, north, east } = getPathBounds(path);
  return [(west + east) / 2, (south + north) / 2];
}

/** Returns the side of a square with the area of the closed `ring`. */
export function getRingSizeMeters(ring: readonly LngLat[]): number {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index += 1) {
    doubleArea += (ring[index][0] - ring[index - 1][0]) * (ring[index][1] + ring[index - 1][1] - 2 * ring[0][1]);
  }
  return Math.sqrt(Math.abs(doubleArea / 2) * METERS_PER_DEGREE * getMetersPerLngDegree(ring[0][1]));
}

export function simplifyPath(path: readonly LngLat[], toleranceMeters: number): LngLat[] {
  const xScale = getMetersPerLngDegree(path[0][1]);
  const points = path.map(([lng, lat]) => ({ x: lng * xScale, y: lat * METERS_PER_DEGREE }));
  return simplify(points, toleranceMeters, true).map(({ x, y }) => [x / xScale, y / METERS_PER_DEGREE]);
}
