import proj4 from 'proj4';

import { type Bounds, type Coordinates, isInsideBounds } from '@/models/maps/coordinates';

/** EPSG:25832. */
const UTM_ZONE_32 = proj4('+proj=utm +zone=32 +ellps=GRS80 +units=m');
const GERMANY: Bounds = { south: 47, west: 5.5, north: 55.5, east: 15.5 };

export function fromUtm(easting: number, northing: number): Coordinates {
  const [lng, lat] = UTM_ZONE_32.inverse([easting, northing]);
  return { lat, lng };
}

export function toUtm({ lat, lng }: Coordinates): number[] {
  return UTM_ZONE_32.forward([lng, lat]);
}

/** Catches swapped axes and another coordinate system than the expected one. */
export function assertInGermany(point: Coordinates): Coordinates {
  if (!isInsideBounds(point, GERMANY)) {
    throw new Error(
      `lat ${point.lat}, lng ${point.lng} lies outside Germany; check the coordinate system and axis order`,
    );
  }
  return point;
}
