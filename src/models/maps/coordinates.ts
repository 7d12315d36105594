/** A WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The length of one degree of latitude, and of longitude at the equator. */
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(latSine * latSine + cosines * lngSine * lngSine));
}

/** Returns the bearing clockwise from north, in [0, 360). Valid for distances within one region. */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const eastward = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastward, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getBearingDifference(firstDegrees: number, secondDegrees: number): number {
  const difference = Math.abs(firstDegrees - secondDegrees) % 360;
  return difference > 180 ? 360 - difference : difference;
}

/** Moves `origin` by the given distances; negative values move west or south. */
export function offsetCoordinates(origin: Coordinates, eastMeters: number, northMeters: number): Coordinates {
  return {
    lat: origin.lat + northMeters / METERS_PER_DEGREE,
    lng: origin.lng + eastMeters / (METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

export function getBoundsAround(center: Coordinates, radiusMeters: number): Bounds {
  const southWest = offsetCoordinates(center, -radiusMeters, -radiusMeters);
  const northEast = offsetCoordinates(center, radiusMeters, radiusMeters);
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

export function getEnclosingBounds(points: readonly Coordinates[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function isInsideBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.south <= second.north && first.north >= second.south && first.west <= second.east && first.east >= second.west
  );
}
