import { type Bounds, getBoundsAround } from '@/models/maps/coordinates';

/** A pack keeps stops and kilometre points this far outside its bounds, for locations at its edge. */
export const PACK_MARGIN_METERS = 1200;

export function addMargin({ south, west, north, east }: Bounds, marginMeters: number): Bounds {
  const southWest = getBoundsAround({ lat: south, lng: west }, marginMeters);
  const northEast = getBoundsAround({ lat: north, lng: east }, marginMeters);
  return { south: southWest.south, west: southWest.west, north: northEast.north, east: northEast.east };
}
