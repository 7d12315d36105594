import Flatbush from 'flatbush';

import { type Coordinates, METERS_PER_DEGREE } from '@/models/maps/coordinates';

/** Returns up to `count` points within `maxDistanceMeters`, the nearest first. */
type NeighbourLookup<Point> = (center: Coordinates, maxDistanceMeters: number, count: number) => Point[];

export function createNeighbourLookup<Point extends Coordinates>(points: Point[]): NeighbourLookup<Point> {
  if (points.length === 0) {
    return () => [];
  }
  const lngScale = Math.cos((points[0].lat * Math.PI) / 180);
  const index = new Flatbush(points.length);
  for (const { lat, lng } of points) {
    index.add(lng * lngScale, lat);
  }
  index.finish();
  return ({ lat, lng }, maxDistanceMeters, count) =>
    index
      .neighbors(lng * lngScale, lat, count, maxDistanceMeters / METERS_PER_DEGREE)
      .map((pointIndex) => points[pointIndex]);
}

/** Returns a function that finds the nearest point within `maxDistanceMeters`, if any. */
export function createNearestLookup<Point extends Coordinates>(
  points: Point[],
): (center: Coordinates, maxDistanceMeters: number) => Point | undefined {
  const findNeighbours = createNeighbourLookup(points);
  return (center, maxDistanceMeters) => findNeighbours(center, maxDistanceMeters, 1).at(0);
}

export function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}
