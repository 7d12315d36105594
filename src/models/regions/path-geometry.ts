import CheapRuler from 'cheap-ruler';

import { type Coordinates, getBearingDegrees } from '@/models/maps/coordinates';
import { fromLngLat, toLngLat } from '@/models/maps/geometry-encoding';

// These functions use one planar approximation per path, which suits paths of a few kilometres.

export interface PathPosition {
  point: Coordinates;
  /** The share of the path's length before `point`, in [0, 1]. */
  fraction: number;
  bearingDegrees: number;
}

export function getPathLengthMeters(path: readonly Coordinates[]): number {
  return new CheapRuler(path[0].lat, 'meters').lineDistance(path.map(toLngLat));
}

export function findNearestPathPosition(path: readonly Coordinates[], point: Coordinates): PathPosition {
  const ruler = new CheapRuler(point.lat, 'meters');
  const line = path.map(toLngLat);
  const nearest = ruler.pointOnLine(line, toLngLat(point));
  return {
    point: fromLngLat(nearest.point),
    fraction: ruler.lineDistance([...line.slice(0, nearest.index + 1), nearest.point]) / ruler.lineDistance(line),
    bearingDegrees: getBearingDegrees(path[nearest.index], path[nearest.index + 1]),
  };
}

export function getPathPositionAt(path: readonly Coordinates[], fraction: number): PathPosition {
  const ruler = new CheapRuler(path[0].lat, 'meters');
  const line = path.map(toLngLat);
  return findNearestPathPosition(path, fromLngLat(ruler.along(line, fraction * ruler.lineDistance(line))));
}
