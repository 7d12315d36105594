import Flatbush from 'flatbush';

import { type Coordinates, METERS_PER_DEGREE } from '@/models/maps/coordinates';

/** Returns the nearest point within `maxDistanceMeters`, if any. */
export type NearestLookup<Point> = (center: Coordinates, maxDistanceMeters: number) => Point | undefined;

export function createNearestLookup<Point extends Coordinates>(points: Point[]): NearestLookup<Point> {
  if (points.length === 0) {
    return () => undefined;
  }
  const lngScale = Math.cos((points[0].lat * Math.PI) / 180);
  const index = new Flatbush(points.length);
  for (const { lat, lng } of points) {
    index.add(lng * lngScale, lat);
  }
  index.finish();
  return ({ lat, lng }, maxDistanceMeters) =>
    points[index.neighbors(lng * lngScale, lat, 1, maxDistanceMeters / METERS_PER_DEGREE)[0]];
}

export function getCentroid(points: Coordinates[]): Coordinates {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}
